import type { User } from "@crewgrid/api-client";
import { createStore } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";

import type { PlatformServices } from "../platform/PlatformServices";
import type { PersistedStore } from "./PersistedStore";

const TOKENS_KEY = "crewgrid.tokens";
const USER_KEY = "crewgrid.user";

export type ActiveSession = { accessToken: string; user: User };

type StoredAuthentication = {
  session: ActiveSession | null;
  /** Access tokens of sign-outs that the server has not yet acknowledged. */
  tokensToRevoke: string[];
};

export type AuthenticationState = StoredAuthentication & {
  /** True after a 401 ended the session, until the next sign-in. */
  hasExpired: boolean;
  /** The route to open after sign-in and onboarding. */
  pendingLink: string | null;
  startSession: (session: ActiveSession) => void;
  updateUser: (user: User) => void;
  endSession: () => void;
  expireSession: () => void;
  confirmRevocation: (accessToken: string) => void;
  setPendingLink: (pendingLink: string | null) => void;
};

export type AuthenticationStore = PersistedStore<AuthenticationState>;

type StorageServices = Pick<PlatformServices, "storage" | "tokenStore">;

/**
 * Keeps tokens in `tokenStore` and the user in `storage`. A session needs both, so a token that the
 * iOS keychain retains across a reinstall signs nobody in.
 */
function createSplitStorage({
  storage,
  tokenStore,
}: StorageServices): PersistStorage<StoredAuthentication> {
  return {
    async getItem() {
      const [tokensJson, userJson] = await Promise.all([
        tokenStore.getItem(TOKENS_KEY),
        storage.getItem(USER_KEY),
      ]);
      const { accessToken, tokensToRevoke = [] } = JSON.parse(tokensJson ?? "{}");
      const user = JSON.parse(userJson ?? "null");
      return {
        state: { session: accessToken && user ? { accessToken, user } : null, tokensToRevoke },
      };
    },

    async setItem(_name, { state: { session, tokensToRevoke } }) {
      const tokens = { accessToken: session?.accessToken, tokensToRevoke };
      await Promise.all([
        tokenStore.setItem(TOKENS_KEY, JSON.stringify(tokens)),
        storage.setItem(USER_KEY, JSON.stringify(session?.user ?? null)),
      ]);
    },

    async removeItem() {
      await Promise.all([tokenStore.removeItem(TOKENS_KEY), storage.removeItem(USER_KEY)]);
    },
  };
}

export function createAuthenticationStore(services: StorageServices): AuthenticationStore {
  return createStore<AuthenticationState>()(
    persist(
      (set) => ({
        session: null,
        tokensToRevoke: [],
        hasExpired: false,
        pendingLink: null,
        startSession: ({ accessToken, user }) =>
          set({ session: { accessToken, user }, hasExpired: false }),
        updateUser: (user) =>
          set(({ session }) =>
            session?.user.id === user.id ? { session: { ...session, user } } : {},
          ),
        endSession: () =>
          set(({ session, tokensToRevoke }) => ({
            session: null,
            pendingLink: null,
            tokensToRevoke: session ? [...tokensToRevoke, session.accessToken] : tokensToRevoke,
          })),
        expireSession: () => set({ session: null, hasExpired: true }),
        confirmRevocation: (accessToken) =>
          set(({ tokensToRevoke }) => ({
            tokensToRevoke: tokensToRevoke.filter((token) => token !== accessToken),
          })),
        setPendingLink: (pendingLink) => set({ pendingLink }),
      }),
      { name: "authentication", storage: createSplitStorage(services), skipHydration: true },
    ),
  );
}
