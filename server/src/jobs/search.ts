import { alertNewMatches } from "../models/saved/alertNewMatches";
import { foldTallies } from "../models/search/foldTallies";
import { recountVocabulary } from "../models/search/recountVocabulary";
import { scheduledTask } from "./task";

export const searchTasks = [
  // After school, and then the small hours, right across Australia.
  scheduledTask("alert_saved_searches", "0 8 * * *", alertNewMatches),
  scheduledTask("recount_search_vocabulary", "30 17 * * *", ({ db }) => recountVocabulary(db)),
  scheduledTask("fold_search_tallies", "45 * * * *", ({ db }) => foldTallies(db)),
];
