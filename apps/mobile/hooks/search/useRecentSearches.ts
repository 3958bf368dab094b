import { normalizeForSearch } from "../../utils/nameSearch";
import { useAccountValue } from "../useAccountValue";

const MAX_RECENT_SEARCH_COUNT = 8;
const NO_SEARCHES: string[] = [];

export type RecentSearches = {
  /** Newest first. */
  recentSearches: string[];
  saveSearch: (text: string) => void;
  clearRecentSearches: () => void;
};

export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useAccountValue("recentSearches", NO_SEARCHES);

  function saveSearch(text: string): void {
    if (text === "") return;
    const otherSearches = recentSearches.filter(
      (other) => normalizeForSearch(other) !== normalizeForSearch(text),
    );
    setRecentSearches([text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return { recentSearches, saveSearch, clearRecentSearches: () => setRecentSearches(undefined) };
}
