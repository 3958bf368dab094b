import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 6_000;

function showToast(type: "success" | "error", message: string, durationMs: number): void {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast("success", message, SUCCESS_DURATION_MS);
}

export function showErrorToast(message: string): void {
  showToast("error", message, ERROR_DURATION_MS);
}
