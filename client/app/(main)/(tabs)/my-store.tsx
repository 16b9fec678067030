export { UnknownLinkScreen as default } from "@/components/screens/app/UnknownLinkScreen";
