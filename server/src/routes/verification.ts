import { verificationEndpoints as endpoints } from "@outlend/shared/contracts/verification";
import { verificationControllers as controllers } from "../controllers/verification";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const verificationRoutes = [
  route(endpoints.get, signedIn, controllers.get),
  route(endpoints.submit, signedIn, controllers.submit),
];
