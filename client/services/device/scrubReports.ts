import type { Breadcrumb, ErrorEvent, Exception } from "@sentry/react-native";

/** Hermes's own wordings, which name only code. Any other message might quote what someone typed. */
const SAFE_MESSAGES = [
  /^Cannot (read|set) property '[a-zA-Z_$]+' of (undefined|null)$/,
  /^Property '[a-zA-Z_$]+' doesn't exist$/,
  /^Cannot convert (undefined|null) value to object$/,
  /^[a-zA-Z_$.]+ is not a function( \(it is (undefined|null)\))?$/,
];

const KEPT_CONTEXTS = ["app", "device", "os", "react_native_context"];

function scrubException({ type, mechanism, value = "", stacktrace }: Exception): Exception {
  return {
    type,
    mechanism,
    value: SAFE_MESSAGES.some((pattern) => pattern.test(value)) ? value : "<removed>",
    // A line of a message that starts with "at" is read as a frame, but has no place in the code.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.colno !== undefined) },
  };
}

/** Keeps only API calls, without their queries. Console lines and taps can quote the screen. */
export function scrubBreadcrumb({
  type,
  category,
  timestamp,
  data,
}: Breadcrumb): Breadcrumb | null {
  const [url] = /^https?:[^?#]*/.exec(String(data?.url)) ?? [];
  if (type !== "http" || !url || url.includes("/photos/")) return null;
  return {
    type,
    category,
    timestamp,
    data: { url, method: data?.method, status_code: data?.status_code },
  };
}

export function scrubEvent({
  user,
  request,
  extra,
  message,
  logentry,
  ...event
}: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: Object.fromEntries(KEPT_CONTEXTS.map((name) => [name, event.contexts?.[name]])),
    // The native SDK adds breadcrumbs of its own, which haven't been through `scrubBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
