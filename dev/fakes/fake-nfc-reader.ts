import { normalizeChipUid } from '@tapsheet/core/model/chip';
import { asyncNoop } from 'es-toolkit';
import type { NfcReader } from '../../src/services/nfc/nfc-reader';
import { createEmitter } from '../../src/services/subscription';
import type { DeviceStateStore } from './device-state';

interface FakeNfcReader extends NfcReader {
  tapChip(uid: string): void;
}

export function createFakeNfcReader({
  state,
  updateState,
  subscribeToField,
}: DeviceStateStore): FakeNfcReader {
  const chipEvents = createEmitter<string>();
  return {
    getStatus: async () => state.nfcStatus,
    subscribeToStatus: listener => subscribeToField('nfcStatus', listener),
    subscribeToChips: chipEvents.subscribe,
    restartReading: asyncNoop,
    openSettings: async () => updateState({ nfcStatus: 'enabled' }),
    tapChip: uid => {
      if (state.nfcStatus === 'enabled') {
        chipEvents.emit(normalizeChipUid(uid));
      }
    },
  };
}
