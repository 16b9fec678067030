import { suggestCampus } from "../../../src/models/campuses/suggestCampus";
import { hideMessage } from "../../../src/models/messages/hideMessage";
import { suspendUser } from "../../../src/models/moderation/people/accountActions";
import { aCampus } from "../../builders/campuses";
import { aFlaggedMessage } from "../../builders/cases";
import { STAFF_PASSWORD } from "../../builders/moderators";
import { aReport } from "../../builders/reports";
import { aStudent } from "../../builders/students";
import { aVerification } from "../../builders/verifications";
import { about, ANYONE, having, row, STAFF, theOwner } from "./access";
import { lent } from "./bookings";
import { aSuggestionNear, POINT } from "./browsing";
import { aChat } from "./messages";

const WITH_REASON = { body: { reason: "We heard from both sides." } };
const OF_REPORTS = { params: { kind: "report" } };
const FLAG_WITH_REASON = { params: { kind: "flag" }, ...WITH_REASON };
const CAMPUS_DETAILS = { aliases: ["Seaside"], postcode: "2034", ...POINT };

const anAttempt = ({ server }) => aVerification(server);
const aFlag = ({ server }) => aFlaggedMessage(server);
const aListedCampus = ({ server }) => aCampus(server);
const aSuggestion = ({ server, owner }) =>
  suggestCampus(server, { userId: owner.id }, aSuggestionNear(owner));

async function aReportedChat(scene) {
  const { id: threadId, borrower, lister } = await aChat(scene);
  const { id } = await aReport(scene.server, { reporterId: borrower.id, targetUserId: lister.id });
  return { kind: "report", id, threadId };
}

async function aHiddenFlag({ server }) {
  const message = await aFlaggedMessage(server);
  await hideMessage(server, message.id);
  return message;
}

async function aSuspendedStudent({ server, moderator }) {
  const student = await aStudent(server);
  await suspendUser(server, moderator.id, student.id, "Threats in a chat.");
  return student;
}

export const MODERATION_ROUTES = {
  "POST /admin/api/sign-in": row(ANYONE, ({ moderator }) => ({
    body: { email: moderator.email, password: STAFF_PASSWORD },
  })),
  "POST /admin/api/sign-out": row(STAFF),
  "GET /admin/api/me": row(STAFF),
  "PUT /admin/api/me/password": row(STAFF, {
    body: { currentPassword: STAFF_PASSWORD, newPassword: "another long staff password" },
  }),
  "GET /admin/api/moderators": row(STAFF),
  "GET /admin/api/audit-log": row(STAFF, having(aSuspendedStudent)),
  "GET /admin/api/queues": row(STAFF),
  "GET /admin/api/trade": row(
    STAFF,
    having(lent("accepted"), { query: { timeZone: "Australia/Sydney" } }),
  ),

  "GET /admin/api/verifications": row(STAFF, having(anAttempt)),
  "GET /admin/api/verifications/:id/photos": row(STAFF, about(anAttempt)),
  "POST /admin/api/verifications/:id/approve": row(STAFF, about(anAttempt)),
  "POST /admin/api/verifications/:id/reject": row(STAFF, about(anAttempt, WITH_REASON)),

  "GET /admin/api/concerns/:kind": row(STAFF, having(aReportedChat, OF_REPORTS)),
  "GET /admin/api/concerns/:kind/:id": row(STAFF, about(aReportedChat, OF_REPORTS)),
  "POST /admin/api/concerns/:kind/:id/resolve": row(
    STAFF,
    about(aReportedChat, { ...OF_REPORTS, body: { note: "Warned them." } }),
  ),
  "POST /admin/api/concerns/:kind/:id/hide": row(STAFF, about(aFlag, FLAG_WITH_REASON)),
  "POST /admin/api/concerns/:kind/:id/unhide": row(STAFF, about(aHiddenFlag, FLAG_WITH_REASON)),
  "GET /admin/api/cases/:kind/:id/threads/:threadId": row(STAFF, async (scene) => ({
    params: await aReportedChat(scene),
  })),

  "GET /admin/api/disputes": row(STAFF, having(lent("disputed"))),
  "GET /admin/api/bookings/:id": row(STAFF, about(lent("disputed"))),
  "POST /admin/api/bookings/:id/ruling": row(
    STAFF,
    about(lent("disputed"), { body: { ...WITH_REASON.body, refundMinor: 500, awardMinor: 1000 } }),
  ),
  "POST /admin/api/bookings/:id/return": row(STAFF, about(lent("disputed"), WITH_REASON)),

  "GET /admin/api/users": row(STAFF, { query: { q: "mia" } }),
  "GET /admin/api/users/:id": row(STAFF, about(theOwner)),
  "GET /admin/api/users/:id/bookings": row(STAFF, async (scene) => ({
    params: { id: (await lent("requested")(scene)).listerId },
  })),
  "POST /admin/api/users/:id/suspend": row(STAFF, about(theOwner, WITH_REASON)),
  "POST /admin/api/users/:id/restore": row(STAFF, about(aSuspendedStudent, WITH_REASON)),
  "POST /admin/api/users/:id/deletion": row(STAFF, about(theOwner, WITH_REASON)),

  "GET /admin/api/campus-suggestions": row(STAFF, having(aSuggestion)),
  "GET /admin/api/campuses/:id": row(STAFF, about(aSuggestion)),
  "PATCH /admin/api/campuses/:id": row(STAFF, about(aListedCampus, { body: CAMPUS_DETAILS })),
  "POST /admin/api/campuses/:id/approve": row(STAFF, about(aSuggestion, { body: CAMPUS_DETAILS })),
  "POST /admin/api/campuses/:id/merge": row(STAFF, async (scene) => ({
    params: { id: (await aSuggestion(scene)).id },
    body: { intoId: scene.owner.store.campusId },
  })),
  "POST /admin/api/campuses/:id/reject": row(STAFF, about(aSuggestion)),
};
