import { reviewEndpoints as endpoints } from "@outlend/shared/contracts/reviews";
import { reviewControllers as controllers } from "../controllers/reviews";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const reviewRoutes = [
  route(endpoints.post, signedIn, controllers.post),
  route(endpoints.ofStore, signedIn, controllers.ofStore),
];
