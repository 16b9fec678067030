import { notificationEndpoints as endpoints } from "@outlend/shared/contracts/notifications";
import { notificationControllers as controllers } from "../controllers/notifications";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const notificationRoutes = [
  route(endpoints.list, signedIn, controllers.list),
  route(endpoints.countUnread, signedIn, controllers.countUnread),
  route(endpoints.readAll, signedIn, controllers.readAll),
  route(endpoints.read, signedIn, controllers.read),
  route(endpoints.getChoices, signedIn, controllers.getChoices),
  route(endpoints.setChoices, signedIn, controllers.setChoices),
  route(endpoints.registerDevice, signedIn, controllers.registerDevice),
];
