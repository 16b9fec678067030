import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { lockCampus, lockSuggestion } from "./lockCampus";
import { replaceCampus } from "./replaceCampus";
import { tellCampusUsers } from "./tellCampusUsers";

/** Turns a suggestion down. Its users move to the campus that they said was nearest. */
export function rejectCampus(context: Context, id: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const suggestion = await lockSuggestion(tx, id);
    const nearest = await lockCampus(tx, suggestion.nearestCampusId);
    await tellCampusUsers(tx, suggestion, {
      title: "We couldn't add your campus",
      body: `${suggestion.name} wasn't added, so ${nearest.name} takes its place. You can choose another in your profile.`,
    });
    await replaceCampus(tx, id, nearest.id);
  });
}
