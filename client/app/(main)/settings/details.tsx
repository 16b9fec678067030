export { DetailsScreen as default } from "@/components/screens/profile/DetailsScreen";
