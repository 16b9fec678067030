export { BrowseScreen as default } from "@/components/screens/browse/BrowseScreen";
