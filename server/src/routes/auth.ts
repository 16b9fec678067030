import { authEndpoints as endpoints } from "@outlend/shared/contracts/auth";
import { passwordEndpoints } from "@outlend/shared/contracts/passwords";
import { socialEndpoints } from "@outlend/shared/contracts/socialSignIn";
import { authControllers as controllers } from "../controllers/auth";
import { changePasswordController, resetControllers } from "../controllers/passwords";
import { socialControllers } from "../controllers/socialSignIn";
import { anyone, signedIn } from "../middlewares/guards";
import { route } from "./route";

export const authRoutes = [
  route(endpoints.signUp, anyone, controllers.signUp),
  route(endpoints.logIn, anyone, controllers.logIn),
  route(endpoints.refresh, anyone, controllers.refresh),
  route(endpoints.logOut, anyone, controllers.logOut),

  route(passwordEndpoints.requestReset, anyone, resetControllers.requestReset),
  route(passwordEndpoints.reset, anyone, resetControllers.reset),
  route(passwordEndpoints.change, signedIn, changePasswordController),

  route(socialEndpoints.providers, anyone, socialControllers.providers),
  route(socialEndpoints.nonce, anyone, socialControllers.nonce),
  route(socialEndpoints.logIn, anyone, socialControllers.logIn),
  route(socialEndpoints.signUp, anyone, socialControllers.signUp),
];
