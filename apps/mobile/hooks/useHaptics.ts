import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

import { useAppContext } from "./useAppContext";

type HapticEffects = {
  playSelection: () => void;
  playImpact: () => void;
  playSuccess: () => void;
};

export function useHaptics(): HapticEffects {
  const { preferences } = useAppContext().stores;

  function playEffect(startEffect: () => Promise<void>): void {
    if (Platform.OS !== "web" && preferences.getState().isHapticsEnabled) {
      void startEffect();
    }
  }

  return {
    playSelection: () => playEffect(Haptics.selectionAsync),
    playImpact: () => playEffect(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
    playSuccess: () =>
      playEffect(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  };
}
