import { type ReactElement, type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWideWindow } from "../../theme/useIsWideWindow";
import { SubmitButton } from "../forms/SubmitButton";
import type { ButtonProps } from "../ui/Button";
import { usePlatformViews } from "../ui/platformViews";
import { FormScrollView } from "./FormScrollView";
import { OfflineBar } from "./OfflineBar";
import { Screen } from "./Screen";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

export type FormScreenProps = ScreenHeaderProps & {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  submitVariant?: ButtonProps["variant"];
  /** False for a step that sends nothing, and so works offline. */
  requiresConnection?: boolean;
  /** Shown above the submit button, for example `UploadProgress`. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Scrolling fields over a submit button that stays above the keyboard and is disabled offline. */
export function FormScreen({
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  submitVariant,
  requiresConnection,
  footer,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const isWideWindow = useIsWideWindow();
  const { KeyboardStickyView } = usePlatformViews();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen title={headerProps.title} surface="card">
      <ScreenHeader backButton="close" {...headerProps} />
      <OfflineBar />
      {/* An upload can take minutes, and the request would omit an edit made during it. */}
      <FormScrollView footerHeight={footerHeight} isLocked={isSubmitting}>
        {children}
      </FormScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter hasBorder={!isWideWindow}>
          {footer}
          <SubmitButton
            label={submitLabel}
            variant={submitVariant}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            requiresConnection={requiresConnection}
            onPress={onSubmit}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
