export { SignUpScreen as default } from "@/components/screens/auth/signUp/SignUpScreen";
