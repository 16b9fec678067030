export { NewListingScreen as default } from "@/components/screens/items/listing/NewListingScreen";
