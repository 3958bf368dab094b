import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/createThemedStyles";
import { sizes } from "../../theme/tokens";
import type { PanelProps } from "./DialogPanel";

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** The surface of a `Sheet` on a phone. Its container shrinks to the space above the keyboard. */
export function BottomSheetPanel({ children, isFullHeight, onClose }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const maxHeight = containerHeight - insets.top - sizes.header;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <GestureHandlerRootView
        style={styles.container}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              onAccessibilityEscape={onClose}
              style={[
                { maxHeight, paddingBottom: insets.bottom },
                isFullHeight && { height: maxHeight },
              ]}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  container: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: { width: 36, backgroundColor: colors.borderStrong },
}));
