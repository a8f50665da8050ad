import type { ReactElement } from 'react';
import { PinSheet, type PinSheetProps } from '../../../components/kiosk/PinSheet';
import { useTimeout } from '../../../hooks/useTimeout';

const PIN_TIMEOUT_MS = 60_000;

/** Closes by itself, so that an abandoned PIN pad does not cover the terminal. */
export function AdminPinSheet(props: PinSheetProps): ReactElement {
  useTimeout(props.onClose, PIN_TIMEOUT_MS);
  return <PinSheet {...props} />;
}
