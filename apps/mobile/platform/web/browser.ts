import type { BrowserService } from "../PlatformServices";

export const browser: BrowserService = {
  setPageTitle(title) {
    document.title = title;
  },

  subscribeToEscapeKey(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      // An open dialog closes itself on Escape, and an input method cancels its composition.
      const isHandledElsewhere = event.isComposing || document.querySelector("[aria-modal=true]");
      if (event.key === "Escape" && !event.repeat && !isHandledElsewhere) {
        listener();
      }
    }
    // The capture phase is needed because react-native-web's TextInput stops propagation.
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
  },
};
