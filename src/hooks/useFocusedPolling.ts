import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 15_000;

/** Query options that poll only while the screen is on top and the app is in the foreground. */
export function useFocusedPolling(): { pollingInterval: number; skipPollingIfUnfocused: true } {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}
