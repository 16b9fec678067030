export { EditStoreScreen as default } from "@/components/screens/stores/EditStoreScreen";
