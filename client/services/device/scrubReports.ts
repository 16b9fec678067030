import type { Breadcrumb, ErrorEvent } from "@sentry/react-native";

/** What an error's message might quote from the data that caused it. */
const QUOTED_DATA = [
  // From the first double quote, brace or bracket on: JSON, or text that someone typed.
  /["“{[].*/gs,
  // Links, files and inline photos.
  /\b[a-z]+:\S{6,}/gi,
  // Tokens and ids.
  /[\w.-]{32,}/g,
  // Emails.
  /\S+@\S+/g,
  // Cards, phone numbers and coordinates.
  /\d[\d .-]{3,}\d/g,
];

const KEPT_CONTEXTS = ["app", "device", "os", "react_native_context"];

function scrubText(text: string | undefined): string | undefined {
  return text && QUOTED_DATA.reduce((rest, pattern) => rest.replace(pattern, "<removed>"), text);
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

export function scrubEvent({ user, request, extra, logentry, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: scrubText(event.message),
    exception: {
      values: event.exception?.values?.map((error) => ({
        ...error,
        value: scrubText(error.value),
      })),
    },
    contexts: Object.fromEntries(KEPT_CONTEXTS.map((name) => [name, event.contexts?.[name]])),
    // The native SDK adds breadcrumbs of its own, which haven't been through `scrubBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
