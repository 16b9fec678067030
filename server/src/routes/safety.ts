import { safetyEndpoints as endpoints } from "@outlend/shared/contracts/safety";
import { safetyControllers as controllers } from "../controllers/safety";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const safetyRoutes = [
  route(endpoints.report, signedIn, controllers.report),
  route(endpoints.listContacts, signedIn, controllers.listContacts),
  route(endpoints.listBlocked, signedIn, controllers.listBlocked),
  route(endpoints.block, signedIn, controllers.block),
  route(endpoints.unblock, signedIn, controllers.unblock),
];
