import type { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { callerAddress } from "../middlewares/callerAddress";
import type { Student } from "../models/auth/identifyStudent";
import { campusesOnMap } from "../models/campuses/campusesOnMap";
import { searchCampuses } from "../models/campuses/searchCampuses";
import { suggestCampus } from "../models/campuses/suggestCampus";
import type { Controllers } from "./controller";

export const campusControllers: Controllers<typeof campusEndpoints, Student | null> = {
  search: (context, { query }) => searchCampuses(context, query),
  onMap: (context, { query }) => campusesOnMap(context, query),
  suggest(context, { caller, request, body }) {
    const suggester = caller ? { userId: caller.id } : { address: callerAddress(request) };
    return suggestCampus(context, suggester, body);
  },
};
