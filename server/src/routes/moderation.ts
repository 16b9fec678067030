import type { Endpoints } from "@outlend/shared/contracts/endpoint";
import { auditEndpoints } from "@outlend/shared/contracts/moderation/audit";
import { bookingFileEndpoints } from "@outlend/shared/contracts/moderation/bookings";
import { campusFileEndpoints } from "@outlend/shared/contracts/moderation/campuses";
import { concernEndpoints } from "@outlend/shared/contracts/moderation/concerns";
import { overviewEndpoints } from "@outlend/shared/contracts/moderation/overview";
import { peopleEndpoints } from "@outlend/shared/contracts/moderation/people";
import { staffEndpoints } from "@outlend/shared/contracts/moderation/staff";
import { threadEndpoints } from "@outlend/shared/contracts/moderation/threads";
import { verificationCaseEndpoints } from "@outlend/shared/contracts/moderation/verifications";
import type { Controllers } from "../controllers/controller";
import * as controllers from "../controllers/moderation";
import { signInStaff, staffControllers } from "../controllers/staff";
import { anyone } from "../middlewares/guards";
import { staff } from "../middlewares/staffGuard";
import type { SignedInModerator } from "../models/moderation/staff/staffSignIns";
import { route, type Route } from "./route";

/** Guards a whole group, so that an endpoint added to it can't be left open. */
function forStaff<Group extends Endpoints>(
  endpoints: Group,
  group: NoInfer<Controllers<Group, SignedInModerator>>,
): Route[] {
  const names: (keyof Group)[] = Object.keys(endpoints);
  return names.map((name) => route(endpoints[name], staff, group[name]));
}

const { signIn, ...ownAccountEndpoints } = staffEndpoints;

export const moderationRoutes = [
  route(signIn, anyone, signInStaff),
  ...forStaff(ownAccountEndpoints, staffControllers),
  ...forStaff(overviewEndpoints, controllers.overview),
  ...forStaff(verificationCaseEndpoints, controllers.verifications),
  ...forStaff(concernEndpoints, controllers.concerns),
  ...forStaff(threadEndpoints, controllers.threads),
  ...forStaff(bookingFileEndpoints, controllers.bookings),
  ...forStaff(peopleEndpoints, controllers.people),
  ...forStaff(campusFileEndpoints, controllers.campuses),
  ...forStaff(auditEndpoints, controllers.auditLog),
];
