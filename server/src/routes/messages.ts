import { conversationEndpoints as endpoints } from "@outlend/shared/contracts/messages";
import { conversationControllers as controllers } from "../controllers/messages";
import { signedIn, verified } from "../middlewares/guards";
import { route } from "./route";

export const messageRoutes = [
  route(endpoints.list, signedIn, controllers.list),
  route(endpoints.unread, signedIn, controllers.unread),
  route(endpoints.start, verified, controllers.start),
  route(endpoints.startForBooking, verified, controllers.startForBooking),
  route(endpoints.get, signedIn, controllers.get),
  route(endpoints.messages, signedIn, controllers.messages),
];
