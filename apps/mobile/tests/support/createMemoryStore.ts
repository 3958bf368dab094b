import type { KeyValueStore } from "../../platform/PlatformServices";

type MemoryStore = KeyValueStore & { entries: Map<string, string> };

export function createMemoryStore(): MemoryStore {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}
