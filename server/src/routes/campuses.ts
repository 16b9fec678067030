import { campusEndpoints as endpoints } from "@outlend/shared/contracts/campuses";
import { campusControllers as controllers } from "../controllers/campuses";
import { anyone, studentOrVisitor } from "../middlewares/guards";
import { route } from "./route";

export const campusRoutes = [
  route(endpoints.search, anyone, controllers.search),
  route(endpoints.onMap, anyone, controllers.onMap),
  route(endpoints.suggest, studentOrVisitor, controllers.suggest),
];
