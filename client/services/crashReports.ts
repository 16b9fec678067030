export interface CrashReports {
  report(error: Error): void;
}
