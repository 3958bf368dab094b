import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { sizes, spacing } from "../../theme/tokens";
import { preserveToastOnUnmount } from "../../utils/toast";
import { Icon } from "./Icon";
import { Text } from "./Text";

type ToastCardProps = { tone: "success" | "error"; message?: string };

function ToastCard({ tone, message }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <Icon icon={tone === "success" ? CircleCheck : CircleAlert} color={tone} />
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="error" message={text1} />,
};

/** Mounted once, after the root navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={toastConfig} topOffset={insets.top + sizes.header} />;
  // iOS presents modal screens above the root view, so the toast needs a window-level overlay.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

/** Mounted inside a `Modal`, which covers the root host everywhere but on iOS. */
export function ModalToastHost(): ReactElement {
  useEffect(() => preserveToastOnUnmount(), []);
  return <ToastHost />;
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    width: "92%",
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
