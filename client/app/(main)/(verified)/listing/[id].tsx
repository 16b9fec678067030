export { EditListingScreen as default } from "@/components/screens/listing/EditListingScreen";
