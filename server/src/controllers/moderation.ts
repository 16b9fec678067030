import type { auditEndpoints } from "@outlend/shared/contracts/moderation/audit";
import type { bookingFileEndpoints } from "@outlend/shared/contracts/moderation/bookings";
import type { campusFileEndpoints } from "@outlend/shared/contracts/moderation/campuses";
import type { concernEndpoints } from "@outlend/shared/contracts/moderation/concerns";
import type { overviewEndpoints } from "@outlend/shared/contracts/moderation/overview";
import type { peopleEndpoints } from "@outlend/shared/contracts/moderation/people";
import type { Moderator } from "@outlend/shared/contracts/moderation/staff";
import type { threadEndpoints } from "@outlend/shared/contracts/moderation/threads";
import type { verificationCaseEndpoints } from "@outlend/shared/contracts/moderation/verifications";
import { confirmReturnFor, giveRuling } from "../models/moderation/bookings/bookingDecisions";
import { getBookingFile } from "../models/moderation/bookings/getBookingFile";
import { listBookingsOf, listDisputes } from "../models/moderation/bookings/listBookingFiles";
import {
  approveSuggestion,
  correctCampus,
  mergeDuplicate,
  rejectSuggestion,
} from "../models/moderation/campuses/campusDecisions";
import { getCampusFile, listSuggestions } from "../models/moderation/campuses/campusFiles";
import { changeVisibility } from "../models/moderation/concerns/changeVisibility";
import { listConcerns } from "../models/moderation/concerns/listConcerns";
import { resolveConcern } from "../models/moderation/concerns/resolveConcern";
import { viewConcern } from "../models/moderation/concerns/viewConcern";
import { listAuditLog } from "../models/moderation/listAuditLog";
import { getTrade } from "../models/moderation/overview/getTrade";
import { measureQueues } from "../models/moderation/overview/measureQueues";
import { deleteUser, restoreUser, suspendUser } from "../models/moderation/people/accountActions";
import { getPersonRecord } from "../models/moderation/people/getPersonRecord";
import { listPeople } from "../models/moderation/people/listPeople";
import { readCaseThread } from "../models/moderation/threads/readCaseThread";
import {
  approveVerification,
  rejectVerification,
} from "../models/moderation/verifications/verificationDecisions";
import { listVerifications } from "../models/moderation/verifications/verificationQueue";
import { viewIdentityPhotos } from "../models/moderation/verifications/viewIdentityPhotos";
import type { Controllers } from "./controller";

export const overview: Controllers<typeof overviewEndpoints, Moderator> = {
  queues: (context) => measureQueues(context),
  trade: (context, { query }) => getTrade(context, query),
};

export const verifications: Controllers<typeof verificationCaseEndpoints, Moderator> = {
  list: (context, { query }) => listVerifications(context, query),
  photos: (context, { caller, params }) => viewIdentityPhotos(context, caller.id, params.id),
  approve: (context, { caller, params }) => approveVerification(context, caller.id, params.id),
  reject: (context, { caller, params, body }) =>
    rejectVerification(context, caller.id, params.id, body.reason),
};

export const concerns: Controllers<typeof concernEndpoints, Moderator> = {
  list: (context, { params, query }) => listConcerns(context, params.kind, query),
  get: (context, { caller, params }) => viewConcern(context, caller.id, params),
  resolve: (context, { caller, params, body }) => resolveConcern(context, caller.id, params, body),
  hide: (context, { caller, params, body }) =>
    changeVisibility(context, caller.id, params, "hide", body.reason),
  unhide: (context, { caller, params, body }) =>
    changeVisibility(context, caller.id, params, "unhide", body.reason),
};

export const threads: Controllers<typeof threadEndpoints, Moderator> = {
  read: (context, { caller, params, query }) => readCaseThread(context, caller.id, params, query),
};

export const bookings: Controllers<typeof bookingFileEndpoints, Moderator> = {
  disputes: (context, { query }) => listDisputes(context, query),
  ofUser: (context, { params, query }) => listBookingsOf(context, params.id, query),
  get: (context, { params }) => getBookingFile(context, params.id),
  rule: (context, { caller, params, body }) => giveRuling(context, caller.id, params.id, body),
  confirmReturn: (context, { caller, params, body }) =>
    confirmReturnFor(context, caller.id, params.id, body.reason),
};

export const people: Controllers<typeof peopleEndpoints, Moderator> = {
  list: (context, { query }) => listPeople(context, query),
  get: (context, { params }) => getPersonRecord(context, params.id),
  suspend: (context, { caller, params, body }) =>
    suspendUser(context, caller.id, params.id, body.reason),
  restore: (context, { caller, params, body }) =>
    restoreUser(context, caller.id, params.id, body.reason),
  delete: (context, { caller, params, body }) =>
    deleteUser(context, caller.id, params.id, body.reason),
};

export const campuses: Controllers<typeof campusFileEndpoints, Moderator> = {
  suggestions: (context, { query }) => listSuggestions(context, query),
  get: (context, { params }) => getCampusFile(context, params.id),
  edit: (context, { caller, params, body }) => correctCampus(context, caller.id, params.id, body),
  approve: (context, { caller, params, body }) =>
    approveSuggestion(context, caller.id, params.id, body),
  merge: (context, { caller, params, body }) => mergeDuplicate(context, caller.id, params.id, body),
  reject: (context, { caller, params }) => rejectSuggestion(context, caller.id, params.id),
};

export const auditLog: Controllers<typeof auditEndpoints, Moderator> = {
  list: (context, { query }) => listAuditLog(context, query),
};
