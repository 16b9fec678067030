import { accountRoutes } from "./accounts";
import { authRoutes } from "./auth";
import { deploymentRoutes } from "./deployment";
import { messageRoutes } from "./messages";
import { itemRoutes } from "./items";
import { photoRoutes } from "./photos";
import type { Route } from "./route";
import { storeRoutes } from "./stores";

/** Matched in order, so a fixed path such as /items/facets comes before /items/:id. */
export const routes: Route[] = [
  ...deploymentRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...photoRoutes,
  ...messageRoutes,
  ...storeRoutes,
  ...itemRoutes,
];
