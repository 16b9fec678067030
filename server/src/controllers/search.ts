import type { searchEndpoints } from "@outlend/shared/contracts/search";
import { countFacets } from "../models/search/countFacets";
import { findAlternatives } from "../models/search/findAlternatives";
import { searchItems } from "../models/search/searchItems";
import { suggestLabels } from "../models/search/suggestLabels";
import type { Controllers } from "./controller";

export const searchControllers: Controllers<typeof searchEndpoints> = {
  items: (context, { caller, query }) => searchItems(context, caller, query),
  facets: (context, { caller, query }) => countFacets(context, caller, query),
  alternatives: (context, { caller, query }) => findAlternatives(context, caller, query),
  labels: (context, { caller, query }) => suggestLabels(context, caller.id, query),
};
