import type { Client } from "@crewgrid/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";
import { useRef } from "react";
import {
  get,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

import { getApiError, getErrorMessage } from "../api/errors";
import { showErrorToast } from "../utils/toast";
import { useApiClient } from "./useApiClient";
import { useDraftForm } from "./useDraftForm";

/** A request that has `headers` is repeated once if its response is lost. */
export type WriteRequest = { client: Client; headers: { "Idempotency-Key": string } };

type ApiFormOptions<Input extends FieldValues, Output, Result> = {
  schema: ZodType<Output, Input>;
  /** Read once. An editor mounts its form after the record has loaded. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Constant while the form is mounted. Omit it for a form with a password or a code. */
  draftKey?: string;
  send: (values: Output, request: WriteRequest) => Promise<Result>;
  onSuccess?: (result: Result, values: Output) => void;
  /** Returns true for an error that the screen presents itself, from `error`. */
  isErrorHandled?: (error: Error) => boolean;
};

export type ApiForm<Input extends FieldValues, Output = Input> = {
  form: UseFormReturn<Input, unknown, Output>;
  submit: () => void;
  isSubmitting: boolean;
  error: Error | null;
  discardDraft: () => void;
};

/** A validated form that keeps a draft, submits once, and shows the server's refusal. */
export function useApiForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  draftKey,
  send,
  onSuccess,
  isErrorHandled,
}: ApiFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const client = useApiClient();
  const { form, getIdempotencyKey, discardDraft } = useDraftForm({
    resolver: zodResolver(schema),
    defaultValues,
    draftKey,
  });
  // A ref, not state, because a second tap can arrive before the next render.
  const isRequestPending = useRef(false);

  function showError(error: Error): void {
    const fieldErrors = Object.entries(getApiError(error)?.details?.fields ?? {});
    const formErrors = fieldErrors.filter(([path]) => get(form.getValues(), path) !== undefined);
    formErrors.forEach(([path, message], index) =>
      form.setError(
        path as FieldPath<Input>,
        { type: "server", message },
        { shouldFocus: index === 0 },
      ),
    );
    if (formErrors.length === 0) {
      showErrorToast(fieldErrors[0]?.[1] ?? getErrorMessage(error));
    }
  }

  const mutation = useMutation({
    meta: { isErrorHandled: true },
    mutationFn: (values: Output) =>
      send(values, { client, headers: { "Idempotency-Key": getIdempotencyKey() } }),
    onSuccess: (result, values) => {
      onSuccess?.(result, values);
      // This comes second, because a `form.reset(values)` in `onSuccess` stores a draft.
      discardDraft();
    },
    onError: (error) => {
      if (!isCancel(error) && !isErrorHandled?.(error)) {
        showError(error);
      }
    },
    onSettled: () => {
      isRequestPending.current = false;
    },
  });

  function sendOnce(values: Output): void {
    if (!isRequestPending.current) {
      isRequestPending.current = true;
      mutation.mutate(values);
    }
  }

  return {
    form,
    submit: () => void form.handleSubmit(sendOnce)(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
    discardDraft,
  };
}
