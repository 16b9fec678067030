import { savedItemEndpoints, savedSearchEndpoints } from "@outlend/shared/contracts/saved";
import { savedItemControllers, savedSearchControllers } from "../controllers/saved";
import { signedIn } from "../middlewares/guards";
import { route } from "./route";

export const savedRoutes = [
  route(savedItemEndpoints.list, signedIn, savedItemControllers.list),
  route(savedItemEndpoints.ids, signedIn, savedItemControllers.ids),
  route(savedItemEndpoints.save, signedIn, savedItemControllers.save),
  route(savedItemEndpoints.remove, signedIn, savedItemControllers.remove),
  route(savedSearchEndpoints.list, signedIn, savedSearchControllers.list),
  route(savedSearchEndpoints.save, signedIn, savedSearchControllers.save),
  route(savedSearchEndpoints.update, signedIn, savedSearchControllers.update),
  route(savedSearchEndpoints.remove, signedIn, savedSearchControllers.remove),
];
