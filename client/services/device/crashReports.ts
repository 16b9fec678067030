import * as Sentry from "@sentry/react-native";
import type { CrashReports } from "../crashReports";

export const deviceCrashReports: CrashReports = { report: Sentry.captureException };
