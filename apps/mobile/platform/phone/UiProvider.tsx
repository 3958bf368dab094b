import type { PropsWithChildren, ReactElement } from "react";
import type { ViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { BottomSheetPanel } from "../../components/ui/BottomSheetPanel";
import { PlatformViewsContext, type PlatformViews } from "../../components/ui/platformViews";
import { pulseKeyframes, pulseTiming } from "../shared/pulseAnimation";

const pulseStyle = { animationName: pulseKeyframes, ...pulseTiming };

function PulsingView({ style, ...viewProps }: ViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && pulseStyle]} />;
}

const phoneViews: PlatformViews = {
  SheetPanel: BottomSheetPanel,
  PulsingView,
  KeyboardAvoidingView,
  KeyboardStickyView,
  KeyboardAwareScrollView,
};

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PlatformViewsContext value={phoneViews}>{children}</PlatformViewsContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
