import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";

import { useAppContext } from "./useAppContext";
import { useAuthentication } from "./useAuthentication";

/** Holds only the fields that the user changed, so an old draft does not undo other edits. */
type FormDraft = { changedValues: FieldValues; idempotencyKey: string };

type DraftFormOptions<Input extends FieldValues, Output> = {
  resolver: Resolver<Input, unknown, Output>;
  defaultValues: DefaultValues<Input>;
  draftKey: string | undefined;
};

type DraftForm<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** Returns the same key until a value changes, also after a restart. */
  getIdempotencyKey: () => string;
  discardDraft: () => void;
};

function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getChangedValues(values: FieldValues, defaultValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isJsonEqual(value, defaultValues[name])),
  );
}

function createDraft(changedValues: FieldValues): FormDraft {
  return { changedValues, idempotencyKey: randomUUID() };
}

/** A react-hook-form instance that starts from the draft at `draftKey` and stores each change. */
export function useDraftForm<Input extends FieldValues, Output>({
  resolver,
  defaultValues,
  draftKey,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { drafts } = useAppContext().stores;
  const userId = useAuthentication(({ session }) => session?.user.id);

  function loadDraft(): FormDraft {
    const storedDraft = userId && draftKey && drafts.getState().valuesByUserId[userId]?.[draftKey];
    return storedDraft ? (storedDraft as FormDraft) : createDraft({});
  }

  function storeDraft(value: FormDraft | undefined): void {
    if (userId && draftKey) {
      drafts.getState().setValue(userId, draftKey, value);
    }
  }

  const [initialDraft] = useState(loadDraft);
  const [initialDefaultValues] = useState(defaultValues);
  const draft = useRef(initialDraft);
  const form = useForm<Input, unknown, Output>({
    resolver,
    defaultValues: { ...defaultValues, ...initialDraft.changedValues },
  });

  const handleValuesChange = useEffectEvent((values: Input) => {
    const changedValues = getChangedValues(values, initialDefaultValues);
    if (!isJsonEqual(changedValues, draft.current.changedValues)) {
      // react-hook-form mutates nested values in place, so the draft needs its own copy.
      draft.current = createDraft(structuredClone(changedValues));
      storeDraft(Object.keys(changedValues).length > 0 ? draft.current : undefined);
    }
  });

  const { resetDefaultValues, subscribe } = form;
  useEffect(() => {
    // `reset()` and `isDirty` refer to the caller's defaults, not to the restored draft.
    resetDefaultValues(initialDefaultValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => handleValuesChange(values),
    });
  }, [initialDefaultValues, resetDefaultValues, subscribe]);

  return {
    form,
    getIdempotencyKey: () => draft.current.idempotencyKey,
    discardDraft: () => storeDraft(undefined),
  };
}
