import { searchEndpoints as endpoints } from "@outlend/shared/contracts/search";
import { searchControllers as controllers } from "../controllers/search";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const searchRoutes = [
  route(endpoints.items, signedIn, controllers.items),
  route(endpoints.facets, signedIn, controllers.facets),
  route(endpoints.alternatives, signedIn, controllers.alternatives),
  route(endpoints.labels, signedIn, controllers.labels),
];
