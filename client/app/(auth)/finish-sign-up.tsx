export { FinishSignUpScreen as default } from "@/components/screens/auth/signUp/FinishSignUpScreen";
