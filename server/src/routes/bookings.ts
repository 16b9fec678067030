import { bookingEndpoints as endpoints } from "@outlend/shared/contracts/bookings";
import { bookingControllers as controllers } from "../controllers/bookings";
import { signedIn, signedInEvenIfSuspended, verified } from "../middlewares/guards";
import { route } from "./route";

export const bookingRoutes = [
  route(endpoints.request, verified, controllers.request),
  route(endpoints.list, signedInEvenIfSuspended, controllers.list),
  route(endpoints.counts, signedInEvenIfSuspended, controllers.counts),
  route(endpoints.get, signedInEvenIfSuspended, controllers.get),
  route(endpoints.accept, signedIn, controllers.accept),
  route(endpoints.decline, signedIn, controllers.decline),
  route(endpoints.cancel, signedIn, controllers.cancel),
  route(endpoints.handover, signedIn, controllers.handover),
  route(endpoints.newCode, signedIn, controllers.newCode),
  route(endpoints.return, signedIn, controllers.return),
  route(endpoints.report, signedIn, controllers.report),
  route(endpoints.replaceCard, signedIn, controllers.replaceCard),
];
