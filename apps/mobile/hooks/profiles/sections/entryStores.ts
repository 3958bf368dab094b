import { type Client, type Profile, updateProfile } from "@crewgrid/api-client";

import type { WriteRequest } from "../../useApiForm";
import type { EntryStore } from "./SectionDefinition";

type RecordRequest = { client: Client; path: { id: string } };

type RecordOperations<Entry, Content> = {
  listEntries: (profile: Profile) => Entry[];
  createRecord: (request: WriteRequest & { body: Content }) => Promise<{ data: Entry }>;
  updateRecord: (request: RecordRequest & { body: Content }) => Promise<{ data: Entry }>;
  deleteRecord: (request: RecordRequest) => Promise<unknown>;
};

/** For a section whose entries are records with routes of their own. */
export function createRecordStore<Entry extends { id: string }, Content>(
  fieldName: keyof Profile,
  { listEntries, createRecord, updateRecord, deleteRecord }: RecordOperations<Entry, Content>,
): EntryStore<Entry, Content> {
  const listOtherEntries = (profile: Profile, id: string): Entry[] =>
    listEntries(profile).filter((entry) => entry.id !== id);

  return {
    findEntry: (profile, entryId) => listEntries(profile).find(({ id }) => id === entryId),
    getEntryKey: ({ id }) => id,

    async saveEntry(body, { profile, entry }, { client, headers }) {
      if (!entry) {
        const { data } = await createRecord({ client, headers, body });
        return { [fieldName]: [data, ...listOtherEntries(profile, data.id)] };
      }
      const { data } = await updateRecord({ client, path: { id: entry.id }, body });
      return {
        [fieldName]: listEntries(profile).map((other) => (other.id === data.id ? data : other)),
      };
    },

    async deleteEntry({ id }, profile, client) {
      await deleteRecord({ client, path: { id } });
      return { [fieldName]: listOtherEntries(profile, id) };
    },
  };
}

/** For a section that is one list field of the profile. An entry's id is its index. */
export function createListStore<Entry>(
  fieldName: "languages" | "hobbies",
  listEntries: (profile: Profile) => Entry[],
  getEntryKey: (entry: Entry) => string,
): EntryStore<Entry, Entry> {
  async function saveList(entries: Entry[], client: Client): Promise<Profile> {
    const { data } = await updateProfile({ client, body: { [fieldName]: entries } });
    return data;
  }

  return {
    findEntry: (profile, entryId) => listEntries(profile)[Number(entryId)],
    getEntryKey,

    saveEntry(content, { profile, entry }, { client }) {
      const entries = [...listEntries(profile)];
      const index = entry ? entries.map(getEntryKey).indexOf(getEntryKey(entry)) : -1;
      entries[index === -1 ? entries.length : index] = content;
      return saveList(entries, client);
    },

    deleteEntry(entry, profile, client) {
      const otherEntries = listEntries(profile).filter(
        (other) => getEntryKey(other) !== getEntryKey(entry),
      );
      return saveList(otherEntries, client);
    },
  };
}
