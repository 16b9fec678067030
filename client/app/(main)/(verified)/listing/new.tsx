export { NewListingScreen as default } from "@/components/screens/listing/NewListingScreen";
