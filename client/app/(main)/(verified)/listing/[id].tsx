export { EditListingScreen as default } from "@/components/screens/items/listing/EditListingScreen";
