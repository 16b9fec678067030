import { authEndpoints as endpoints } from "@outlend/shared/contracts/auth";
import { authControllers as controllers } from "../controllers/auth";
import { anyone } from "../middlewares/guards";
import { route } from "./route";

export const authRoutes = [
  route(endpoints.signUp, anyone, controllers.signUp),
  route(endpoints.logIn, anyone, controllers.logIn),
  route(endpoints.refresh, anyone, controllers.refresh),
  route(endpoints.logOut, anyone, controllers.logOut),
];
