import { accountEndpoints as endpoints } from "@outlend/shared/contracts/users";
import { accountControllers as controllers } from "../controllers/accounts";
import { signedInEvenIfSuspended } from "../middlewares/guards";
import { route } from "./route";

export const accountRoutes = [route(endpoints.get, signedInEvenIfSuspended, controllers.get)];
