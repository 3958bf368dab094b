import { QueryClient, queryOptions, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { MessageListProps } from "../../components/chat/MessageList";
import type { ZoomGalleryProps } from "../../components/media/ZoomGallery";
import { t } from "../../i18n";
import { useTheme } from "../../theme/useTheme";

// `React.lazy` would remember a failed download until the page reloads. A query tries again.
const chunkClient = new QueryClient();
const chunkOptions = queryOptions({
  queryKey: ["gestureViews"],
  queryFn: () => import("../shared/gestureViews"),
  networkMode: "always",
  retry: true,
  retryDelay: 3_000,
  staleTime: Infinity,
  gcTime: Infinity,
});

export function prefetchGestureViews(): void {
  void chunkClient.prefetchQuery(chunkOptions);
}

function Spinner(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("states.loading")}
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );
}

export function LazyMessageList(props: MessageListProps): ReactElement {
  const { data: views } = useQuery(chunkOptions, chunkClient);
  return views ? <views.MessageList {...props} /> : <Spinner />;
}

export function LazyZoomGallery(props: ZoomGalleryProps): ReactElement {
  const { data: views } = useQuery(chunkOptions, chunkClient);
  return views ? <views.ZoomGallery {...props} /> : <Spinner />;
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
