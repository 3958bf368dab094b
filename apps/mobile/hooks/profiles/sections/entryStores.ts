import { type Client, type Profile, updateProfile } from "@crewgrid/api-client";

import type { WriteRequest } from "../../useApiForm";
import type { EntryStore } from "./SectionDefinition";

type RecordRequest = { client: Client; path: { id: string } };

type RecordOperations<Entry, Content> = {
  list: (profile: Profile) => Entry[];
  create: (request: WriteRequest & { body: Content }) => Promise<{ data: Entry }>;
  update: (request: RecordRequest & { body: Content }) => Promise<{ data: Entry }>;
  remove: (request: RecordRequest) => Promise<unknown>;
};

/** For a section whose entries are records with routes of their own. */
export function createRecordStore<Entry extends { id: string }, Content>(
  fieldName: keyof Profile,
  { list, create, update, remove }: RecordOperations<Entry, Content>,
): EntryStore<Entry, Content> {
  const listOthers = (profile: Profile, id: string): Entry[] =>
    list(profile).filter((entry) => entry.id !== id);

  return {
    findEntry: (profile, entryId) => list(profile).find(({ id }) => id === entryId),
    getEntryKey: ({ id }) => id,

    async saveEntry(body, { profile, entry }, { client, headers }) {
      if (!entry) {
        const { data } = await create({ client, headers, body });
        return { [fieldName]: [data, ...listOthers(profile, data.id)] };
      }
      const { data } = await update({ client, path: { id: entry.id }, body });
      return { [fieldName]: list(profile).map((other) => (other.id === data.id ? data : other)) };
    },

    async deleteEntry({ id }, profile, client) {
      await remove({ client, path: { id } });
      return { [fieldName]: listOthers(profile, id) };
    },
  };
}

/** For a section that is one list field of the profile. An entry's id is its index. */
export function createListStore<Entry>(
  fieldName: "languages" | "hobbies",
  list: (profile: Profile) => Entry[],
  getEntryKey: (entry: Entry) => string,
): EntryStore<Entry, Entry> {
  async function saveList(entries: Entry[], client: Client): Promise<Profile> {
    const { data } = await updateProfile({ client, body: { [fieldName]: entries } });
    return data;
  }

  return {
    findEntry: (profile, entryId) => list(profile)[Number(entryId)],
    getEntryKey,

    saveEntry(content, { profile, entry }, { client }) {
      const entries = [...list(profile)];
      const index = entry ? entries.map(getEntryKey).indexOf(getEntryKey(entry)) : -1;
      entries[index === -1 ? entries.length : index] = content;
      return saveList(entries, client);
    },

    deleteEntry(entry, profile, client) {
      const others = list(profile).filter((other) => getEntryKey(other) !== getEntryKey(entry));
      return saveList(others, client);
    },
  };
}
