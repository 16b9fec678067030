import { accountEndpoints as endpoints } from "@outlend/shared/contracts/users";
import { accountControllers as controllers } from "../controllers/accounts";
import { signedIn, signedInEvenIfSuspended } from "../middlewares/guards";
import { route } from "./route";

export const accountRoutes = [
  route(endpoints.get, signedInEvenIfSuspended, controllers.get),
  route(endpoints.update, signedIn, controllers.update),
  route(endpoints.checkDeletion, signedIn, controllers.checkDeletion),
  route(endpoints.delete, signedIn, controllers.delete),
];
