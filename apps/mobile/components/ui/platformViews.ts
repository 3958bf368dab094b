import { createContext, useContext, type ComponentType, type RefAttributes } from "react";
import { ScrollView, View, type ViewProps } from "react-native";
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardAwareScrollViewRef,
  KeyboardStickyViewProps,
} from "react-native-keyboard-controller";

import { DialogPanel, type PanelProps } from "./DialogPanel";

/**
 * Views that a phone implements with Reanimated. The platform's `UiProvider` supplies them, which
 * keeps that library out of the web version's first load.
 */
export type PlatformViews = {
  SheetPanel: ComponentType<PanelProps>;
  PulsingView: ComponentType<ViewProps>;
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  KeyboardStickyView: ComponentType<KeyboardStickyViewProps>;
  KeyboardAwareScrollView: ComponentType<
    KeyboardAwareScrollViewProps & RefAttributes<KeyboardAwareScrollViewRef>
  >;
};

/** A browser moves the page clear of the keyboard itself, so plain views are enough there. */
export const plainViews: PlatformViews = {
  SheetPanel: DialogPanel,
  PulsingView: View,
  KeyboardAvoidingView: View,
  KeyboardStickyView: View,
  KeyboardAwareScrollView: ScrollView,
};

export const PlatformViewsContext = createContext(plainViews);

export function usePlatformViews(): PlatformViews {
  return useContext(PlatformViewsContext);
}
