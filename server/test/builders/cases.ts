import { suggestCampus } from "../../src/models/campuses/suggestCampus";
import { fileReport } from "../../src/models/safety/fileReport";
import { aCampus } from "./campuses";
import { aConversation, aMessage } from "./messages";
import { aStudent } from "./students";

/** A borrower's message that holds a phone number. `given` is as for `aConversation`. */
export async function aFlaggedMessage(context, given = {}) {
  const conversation = await aConversation(context, given);
  const body = "Text me on 0491 570 156";
  return {
    ...(await aMessage(context, conversation, conversation.borrower, { body })),
    conversation,
  };
}

export async function aReportOfItem(context, item, reporter) {
  const { id } = reporter ?? (await aStudent(context));
  return fileReport(context, id, { kind: "item", targetId: item.id, reason: "scam", details: "" });
}

/** A pending campus, and the listed one that its suggester said was nearest. */
export async function aCampusSuggestion(context, { name = "Harbourview College" } = {}) {
  const nearest = await aCampus(context, { name: "Coogee University" });
  const { id: userId } = await aStudent(context);
  const suggestion = { name, kind: "school", locality: "Coogee", nearestCampusId: nearest.id };
  return { ...(await suggestCampus(context, { userId }, suggestion)), nearest };
}
