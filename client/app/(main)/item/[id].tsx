export { ItemScreen as default } from "@/components/screens/items/detail/ItemScreen";
