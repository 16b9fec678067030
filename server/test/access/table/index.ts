import { routes } from "../../../src/routes";
import { ACCOUNT_ROUTES } from "./accounts";
import { BOOKING_ROUTES } from "./bookings";
import { BROWSING_ROUTES } from "./browsing";
import { MESSAGE_ROUTES } from "./messages";
import { MODERATION_ROUTES } from "./moderation";
import { STORE_ROUTES } from "./stores";

export const TABLE = {
  ...ACCOUNT_ROUTES,
  ...BROWSING_ROUTES,
  ...STORE_ROUTES,
  ...BOOKING_ROUTES,
  ...MESSAGE_ROUTES,
  ...MODERATION_ROUTES,
};

export const SERVED_ROUTES = routes.map(({ endpoint }) => ({
  name: `${endpoint.method.toUpperCase()} ${endpoint.path}`,
  endpoint,
}));

/** Each route that the server has, with its row: `{ name, endpoint, access, arrange }`. */
export const ROUTES = SERVED_ROUTES.filter(({ name }) => name in TABLE).map((route) => ({
  ...route,
  ...TABLE[route.name],
}));
