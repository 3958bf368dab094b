import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePlatformViews } from "../ui/platformViews";
import { ContentColumn, FullWidthContext } from "./ContentColumn";
import { OfflineBar } from "./OfflineBar";
import { RefreshButton } from "./RefreshButton";
import { Screen } from "./Screen";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type DetailScreenProps = ScreenHeaderProps & {
  /** Stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** Uses the whole window beside the sidebar, for panes that stand side by side. */
  isFullWidth?: boolean;
  children: ReactNode;
};

/** A pushed screen. Its body does not scroll: fill it with a `PagedList` or a `ScrollContent`. */
export function DetailScreen({
  footer,
  isFullWidth = false,
  actions,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  const { KeyboardAvoidingView } = usePlatformViews();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={headerProps.title}>
      <FullWidthContext value={isFullWidth}>
        <ScreenHeader
          {...headerProps}
          actions={
            <>
              <RefreshButton />
              {actions}
            </>
          }
        />
        <OfflineBar />
        <KeyboardAvoidingView
          automaticOffset
          enabled={Boolean(footer)}
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <ContentColumn fill>{children}</ContentColumn>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </KeyboardAvoidingView>
      </FullWidthContext>
    </Screen>
  );
}
