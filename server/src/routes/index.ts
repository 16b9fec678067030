import { accountRoutes } from "./accounts";
import { authRoutes } from "./auth";
import { bookingRoutes } from "./bookings";
import { campusRoutes } from "./campuses";
import { deploymentRoutes } from "./deployment";
import { earningsRoutes } from "./earnings";
import { messageRoutes } from "./messages";
import { itemRoutes } from "./items";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import { photoRoutes } from "./photos";
import { reviewRoutes } from "./reviews";
import type { Route } from "./route";
import { safetyRoutes } from "./safety";
import { savedRoutes } from "./saved";
import { searchRoutes } from "./search";
import { storeRoutes } from "./stores";
import { verificationRoutes } from "./verification";

/** Matched in order, so a fixed path such as /items/facets comes before /items/:id. */
export const routes: Route[] = [
  ...deploymentRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...verificationRoutes,
  ...campusRoutes,
  ...photoRoutes,
  ...safetyRoutes,
  ...notificationRoutes,
  ...searchRoutes,
  ...savedRoutes,
  ...messageRoutes,
  ...storeRoutes,
  ...itemRoutes,
  ...bookingRoutes,
  ...reviewRoutes,
  ...earningsRoutes,
  ...moderationRoutes,
];
