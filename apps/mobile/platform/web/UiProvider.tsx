import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { plainViews, PlatformViewsContext } from "../../components/ui/platformViews";
import { pulseKeyframes, pulseTiming } from "../shared/pulseAnimation";
import { prefetchGestureViews } from "./lazyViews";

/** Keeps the download from competing with the first screen's requests for bandwidth. */
const PREFETCH_DELAY_MS = 5_000;

const pulse = { animationKeyframes: pulseKeyframes, ...pulseTiming };
const styles = StyleSheet.create({ pulse });
const reducedMotionQuery = matchMedia("(prefers-reduced-motion: reduce)");

function PulsingView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, !reducedMotionQuery.matches && styles.pulse]} />;
}

const webViews = { ...plainViews, PulsingView };

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  useEffect(() => {
    const timer = setTimeout(prefetchGestureViews, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <PlatformViewsContext value={webViews}>{children}</PlatformViewsContext>;
}
