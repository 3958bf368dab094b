import { zErrorEnvelope, type ErrorBody } from "@crewgrid/api-client";
import { AxiosError, isAxiosError, isCancel } from "axios";

import { t } from "../i18n";

/** An expected failure whose `message` is text for the user. It is not sent as a crash report. */
export class UserFacingError extends Error {}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the content of the server's error envelope, if the response has one. */
export function getApiError(error: unknown): ErrorBody | undefined {
  return isAxiosError(error)
    ? zErrorEnvelope.safeParse(error.response?.data).data?.error
    : undefined;
}

/** True if no response arrived, so the server may or may not have handled the request. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

export function isTransientError(error: unknown): boolean {
  return isNetworkError(error) || (getErrorStatus(error) ?? 0) >= 500;
}

/** True if the record does not exist, or the member may not see it. */
export function isUnavailableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}

/** Returns a query's data, unless the server has since answered 403 or 404. */
export function getAvailableData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return isUnavailableError(query.error) ? undefined : query.data;
}

/** Returns text for the user that names the cause of `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
    return t("system.errors.timeout");
  }
  if (isNetworkError(error)) {
    return t("system.errors.unreachable");
  }
  const fallbackKey = isTransientError(error) ? "unavailable" : "unexpected";
  return getApiError(error)?.message ?? t(`system.errors.${fallbackKey}`);
}
