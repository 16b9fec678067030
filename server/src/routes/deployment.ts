import { deploymentEndpoints as endpoints } from "@outlend/shared/contracts/deployment";
import { deploymentControllers as controllers } from "../controllers/deployment";
import { anyone } from "../middlewares/guards";
import { route } from "./route";

export const deploymentRoutes = [
  route(endpoints.health, anyone, controllers.health),
  route(endpoints.market, anyone, controllers.market),
];
