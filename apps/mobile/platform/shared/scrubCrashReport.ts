import type { ErrorEvent } from "@sentry/react-native";

const QUERY_STRING_PATTERN = /\?[\w%.-]+=\S*/g;
const EMAIL_PATTERN = /[^\s@/]+@[^\s@/]+\.[^\s@/]+/g;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

function scrubText(text: string): string {
  return text
    .replace(QUERY_STRING_PATTERN, "")
    .replace(EMAIL_PATTERN, "[email]")
    .replace(JWT_PATTERN, "[token]");
}

/** Removes tokens, query strings, email addresses and request data from `event`. */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: event.message && scrubText(event.message),
    breadcrumbs: undefined,
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}
