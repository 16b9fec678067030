import { earningsEndpoints as endpoints } from "@outlend/shared/contracts/earnings";
import { claimControllers, earningsControllers as controllers } from "../controllers/earnings";
import { anyone, signedIn } from "../middlewares/guards";
import { route } from "./route";

export const earningsRoutes = [
  route(endpoints.get, signedIn, controllers.get),
  route(endpoints.list, signedIn, controllers.list),
  route(endpoints.settleFriend, signedIn, controllers.settleFriend),
  route(endpoints.setPayoutAccount, signedIn, controllers.setPayoutAccount),
  route(endpoints.claim, anyone, claimControllers.claim),
  route(endpoints.requestClaimCode, anyone, claimControllers.requestClaimCode),
];
