import { friendEndpoints, storeEndpoints } from "@outlend/shared/contracts/stores";
import { friendControllers, storeControllers } from "../controllers/stores";
import { signedIn, verified } from "../middlewares/guards";
import { route } from "./route";

export const storeRoutes = [
  route(storeEndpoints.mine, signedIn, storeControllers.mine),
  route(storeEndpoints.save, verified, storeControllers.save),
  route(storeEndpoints.get, signedIn, storeControllers.get),
  route(storeEndpoints.items, signedIn, storeControllers.items),
  route(friendEndpoints.add, verified, friendControllers.add),
  route(friendEndpoints.update, verified, friendControllers.update),
  route(friendEndpoints.remove, verified, friendControllers.remove),
];
