import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOwnProfileQuery } from "../../hooks/profiles/useOwnProfileQuery";
import { useSuggestionsQuery } from "../../hooks/search/searchQueries";
import { EmptyState } from "../states/EmptyState";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { PeopleList } from "./PeopleList";
import { TRAIT_ICONS } from "./traitIcons";

function ConnectionsLink({ requestCount }: { requestCount: number }): ReactElement {
  const { t } = useTranslation();
  const hasRequests = requestCount > 0;
  return (
    <ListRow
      icon={UserRoundPlus}
      title={t("network.title")}
      subtitle={
        hasRequests
          ? t("search.connections.waiting", { count: requestCount })
          : t("search.connections.noneWaiting")
      }
      onPress={() => router.push(`/connections?tab=${hasRequests ? "requests" : "connections"}`)}
    />
  );
}

/** The People tab before a search: the link to Connections, and Suggested. */
export function SuggestionList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useSuggestionsQuery();
  // This list remounts whenever the search is cleared, which must not download the profile again.
  const { data: profile } = useOwnProfileQuery({ staleTime: Infinity });
  return (
    <PeopleList
      hasCompactStates
      query={query}
      header={
        <>
          {header}
          <RowGroup>
            <ConnectionsLink requestCount={query.data?.incomingRequestCount ?? 0} />
            {profile?.experiences.length === 0 && (
              <ListRow
                icon={TRAIT_ICONS.employer}
                tone="cyan"
                title={t("search.suggestions.addExperience")}
                subtitle={t("search.suggestions.addExperienceHint")}
                onPress={() => router.push("/profile/experiences/new")}
              />
            )}
          </RowGroup>
          <SectionHeader title={t("search.suggestions.title")} />
        </>
      }
      emptyState={
        <EmptyState
          isCompact
          icon={Sparkles}
          title={t("search.suggestions.emptyTitle")}
          message={t("search.suggestions.emptyMessage")}
          action={{
            label: t("search.suggestions.completeProfile"),
            onPress: () => router.navigate("/profile"),
          }}
        />
      }
    />
  );
}
