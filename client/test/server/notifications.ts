import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { randomUUID } from "node:crypto";

export const anInboxEntry = (overrides = {}) => ({
  id: randomUUID(),
  topic: "bookings",
  title: "Request accepted",
  body: "Zoe K. accepted your request for Velvet mini.",
  link: "/safety",
  read: false,
  createdAt: "2026-02-01T00:00:00.000Z",
  ...overrides,
});

export const notificationAnswers = () => [
  [notificationEndpoints.list, { results: [], nextCursor: null }],
  [notificationEndpoints.countUnread, { count: 0 }],
  [notificationEndpoints.read, undefined],
  [notificationEndpoints.getChoices, { mutedTopics: [] }],
];
