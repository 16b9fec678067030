export { SafetyGuideScreen as default } from "@/components/screens/safety/SafetyGuideScreen";
