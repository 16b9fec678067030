export { MyStoreScreen as default } from "@/components/screens/stores/MyStoreScreen";
