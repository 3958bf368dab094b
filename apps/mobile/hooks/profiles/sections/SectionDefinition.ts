import type { Client, OperationName, Profile } from "@crewgrid/api-client";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type { ZodType } from "zod";

import type { SectionName } from "../../../utils/profileSections";
import type { WriteRequest } from "../../useApiForm";

/** `entry` is undefined while a new entry is being added. */
export type EditTarget<Entry> = { profile: Profile; entry: Entry | undefined };

/** Reads and writes a section's entries. A write resolves to the profile fields that it changed. */
export type EntryStore<Entry, Content> = {
  findEntry: (profile: Profile, entryId: string) => Entry | undefined;
  /** Identifies the entry's draft. */
  getEntryKey: (entry: Entry) => string;
  saveEntry: (
    content: Content,
    target: EditTarget<Entry>,
    request: WriteRequest,
  ) => Promise<Partial<Profile>>;
  deleteEntry: (entry: Entry, profile: Profile, client: Client) => Promise<Partial<Profile>>;
};

/** A stored `Entry` is edited as form `Values`, which the schema turns into the `Content` to save. */
export type SectionDefinition<Entry, Values extends FieldValues, Content> = {
  name: SectionName;
  store: EntryStore<Entry, Content>;
  getEntryName: (entry: Entry) => string;
  toFormValues: (entry: Entry | undefined) => Values;
  createSchema: (target: EditTarget<Entry>) => ZodType<Content, Values>;
  /** Queries, other than the profile, whose results depend on this section. */
  staleOperations?: OperationName[];
};

/** The form of a `SectionDefinition`. */
export type FormOf<Section> = Section extends {
  createSchema: (target: never) => ZodType<infer Content, infer Values extends FieldValues>;
}
  ? UseFormReturn<Values, unknown, Content>
  : never;
