import { itemEndpoints } from "@outlend/shared/contracts/items";
import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { itemControllers, listingControllers } from "../controllers/items";
import { signedIn, verified } from "../middlewares/guards";
import { route } from "./route";

export const itemRoutes = [
  route(itemEndpoints.get, signedIn, itemControllers.get),
  route(listingEndpoints.create, verified, listingControllers.create),
  route(listingEndpoints.update, verified, listingControllers.update),
  route(listingEndpoints.remove, verified, listingControllers.remove),
  route(listingEndpoints.list, signedIn, listingControllers.list),
  route(listingEndpoints.get, signedIn, listingControllers.get),
];
