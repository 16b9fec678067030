export { BrowseScreen as default } from "@/components/screens/search/browse/BrowseScreen";
