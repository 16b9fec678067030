export { StoreScreen as default } from "@/components/screens/stores/StoreScreen";
