import { useEffect } from 'react';

/** The timeout restarts when `onTimeout` changes, so pass a stable function. */
export function useTimeout(onTimeout: () => void, timeoutMs: number, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setTimeout(() => onTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [onTimeout, timeoutMs, isEnabled]);
}
