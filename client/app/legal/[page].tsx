export { LegalScreen as default } from "@/components/screens/legal/LegalScreen";
