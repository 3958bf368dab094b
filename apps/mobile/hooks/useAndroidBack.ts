import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is set, Android's back button calls it instead of closing the focused screen. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return (): void => subscription.remove();
  }, [isFocused, onBack]);
}
