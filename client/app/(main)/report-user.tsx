export { ReportUserScreen as default } from "@/components/screens/safety/ReportUserScreen";
