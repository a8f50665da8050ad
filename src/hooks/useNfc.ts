import { useEffect, useRef, useState } from 'react';
import type { NfcStatus } from '../services/nfc/nfc-reader';
import { useServices } from './useRuntime';

/** Undefined until the reader has answered. */
export function useNfcStatus(): NfcStatus | undefined {
  const { nfc, crashReporter } = useServices();
  const [status, setStatus] = useState<NfcStatus>();

  useEffect(() => {
    nfc.getStatus().then(setStatus, crashReporter.reportError);
    return nfc.subscribeToStatus(setStatus);
  }, [nfc, crashReporter]);

  return status;
}

/** Calls `onChip` with the UID of each tapped chip while `isEnabled`. */
export function useChipListener(onChip: (uid: string) => void, isEnabled = true): void {
  const { nfc } = useServices();
  // A new subscription on every render would restart the reader and read a held chip again.
  const onChipRef = useRef(onChip);

  useEffect(() => {
    onChipRef.current = onChip;
  });

  useEffect(
    () => (isEnabled ? nfc.subscribeToChips(uid => onChipRef.current(uid)) : undefined),
    [nfc, isEnabled],
  );
}
