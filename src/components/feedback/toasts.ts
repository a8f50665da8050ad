import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const SUCCESS_DURATION_MS = 2_000;
const ERROR_DURATION_MS = 6_000;

function showToast(message: string, type: 'success' | 'danger', duration: number): void {
  showMessage({ message, type, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast(message, 'success', SUCCESS_DURATION_MS);
}

/** A toast is drawn below an open sheet, so a sheet shows its errors with `WriteStatus`. */
export function showErrorToast(message: string): void {
  showToast(message, 'danger', ERROR_DURATION_MS);
}
