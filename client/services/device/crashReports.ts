import * as Sentry from "@sentry/react-native";
import type { CrashReports } from "../crashReports";
import { scrubBreadcrumb, scrubEvent } from "./scrubReports";

// A native crash is sent without passing through JavaScript, so the iOS SDK must record no taps
// or requests of its own. It reads these from the same options.
const NO_NATIVE_BREADCRUMBS = {
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
};

/** Without a DSN, Sentry is never started and nothing is sent. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) return { report: console.error };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
    ...NO_NATIVE_BREADCRUMBS,
  });
  return { report: (error) => Sentry.captureException(error) };
}
