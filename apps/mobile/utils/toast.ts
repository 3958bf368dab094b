import { AccessibilityInfo } from "react-native";
import Toast, { type ToastShowParams } from "react-native-toast-message";

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 6_000;

let visibleToast: ToastShowParams | undefined;

function showToast(type: "success" | "error", message: string, durationMs: number): void {
  visibleToast = {
    type,
    text1: message,
    visibilityTime: durationMs,
    onHide: (): void => {
      visibleToast = undefined;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast("success", message, SUCCESS_DURATION_MS);
}

export function showErrorToast(message: string): void {
  showToast("error", message, ERROR_DURATION_MS);
}

/**
 * The effect of a temporary `ToastHost`. Its cleanup shows that host's visible toast again, on the
 * host that remains, so closing a sheet does not lose the result of its action.
 */
export function preserveToastOnUnmount(): () => void {
  const earlierToast = visibleToast;
  return () => {
    if (visibleToast && visibleToast !== earlierToast) Toast.show(visibleToast);
  };
}
