import { normalizeChipUid } from '@tapsheet/core/model/chip';
import { chunk } from 'es-toolkit';
import NfcManager, { NfcAdapter, NfcEvents } from 'react-native-nfc-manager';
import type { AppLifecycle } from '../app-lifecycle/app-lifecycle';
import type { CrashReporter } from '../crash-reporting/crash-reporter';
import { createEmitter } from '../subscription';
import type { NfcReader, NfcStatus } from './nfc-reader';

// Reader mode keeps working in lock task mode, where some devices block NFC intents.
const READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** Android reports an NFC-V id in the reverse of the byte order that is printed on the chip. */
function convertTagId(tagId: string, techTypes: string[] = []): string {
  const uid = normalizeChipUid(tagId);
  const isReversed = techTypes.includes('android.nfc.tech.NfcV');
  return isReversed
    ? chunk([...uid], 2)
        .reverse()
        .flat()
        .join('')
    : uid;
}

async function getStatus(): Promise<NfcStatus> {
  if (!(await NfcManager.isSupported())) {
    return 'unsupported';
  }
  return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
}

/** Create one reader per process: the library holds a single listener for each event. */
export function createNativeNfcReader(
  appLifecycle: AppLifecycle,
  crashReporter: CrashReporter,
): NfcReader {
  const statusChanges = createEmitter<NfcStatus>();
  const chipListeners = new Set<(uid: string) => void>();
  let lastRestart = Promise.resolve();

  async function registerReader(): Promise<void> {
    if (!appLifecycle.isInForeground() || !(await NfcManager.isSupported())) {
      return;
    }
    // start() attaches the state receiver to the current activity, which Android can recreate.
    await NfcManager.start();
    await NfcManager.unregisterTagEvent();
    if (chipListeners.size > 0) {
      await NfcManager.registerTagEvent(READER_OPTIONS);
    }
  }

  /** Restarts run in sequence, so that an earlier one cannot undo a later registration. */
  function restartReading(): Promise<void> {
    lastRestart = lastRestart.then(registerReader).catch(crashReporter.reportError);
    return lastRestart;
  }

  /** Does not restart a running reader, because it would read a held chip again. */
  function scheduleRestartIfIdle(): void {
    if (chipListeners.size === 0) {
      void restartReading();
    }
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, tag => {
    if (tag.id) {
      const uid = convertTagId(tag.id, tag.techTypes);
      [...chipListeners].forEach(listener => listener(uid));
    }
  });
  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    if (state === 'on') {
      statusChanges.emit('enabled');
      void restartReading();
    } else if (state === 'off') {
      statusChanges.emit('disabled');
    }
  });
  appLifecycle.subscribeToForeground(isInForeground => {
    if (isInForeground) {
      restartReading().then(getStatus).then(statusChanges.emit).catch(crashReporter.reportError);
    }
  });

  return {
    getStatus,
    restartReading,
    subscribeToStatus: listener => {
      scheduleRestartIfIdle();
      return statusChanges.subscribe(listener);
    },
    subscribeToChips: listener => {
      scheduleRestartIfIdle();
      chipListeners.add(listener);
      return () => {
        chipListeners.delete(listener);
        scheduleRestartIfIdle();
      };
    },
    openSettings: async () => {
      await NfcManager.goToNfcSetting();
    },
  };
}
