import type { ReactElement } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKioskLock } from '../../hooks/useKioskLock';
import { useServices } from '../../hooks/useRuntime';
import { useIsDemo } from '../../hooks/useSession';
import { IdleView } from './idle/IdleView';
import { AdminMenuSheet } from './menu/AdminMenuSheet';
import { AdminPinSheet } from './menu/AdminPinSheet';
import { PunchView } from './punch/PunchView';
import { RefusalView } from './result/RefusalView';
import { SavedView } from './result/SavedView';
import { useKioskFlow } from './useKioskFlow';

/** One screen holds every view, so that a chip never waits for a navigation transition. */
export function KioskScreen(): ReactElement {
  const { nfc } = useServices();
  const kioskLock = useKioskLock();
  const isDemo = useIsDemo();
  const { view, viewKey, showView, showIdle, handleChip, savePunch } = useKioskFlow();
  const canBackExitApp = isDemo && view.kind === 'idle';

  useHardwareBack(showIdle, !canBackExitApp);

  // Android opens no settings while the device is locked.
  async function unlockForNfcSettings(): Promise<void> {
    await kioskLock.suspendLock();
    await nfc.openSettings();
    showIdle();
  }

  switch (view.kind) {
    case 'punch':
      return (
        <PunchView
          key={viewKey}
          attendance={view.attendance}
          onSave={request => savePunch(view.attendance.employee, request)}
          onCancel={showIdle}
        />
      );
    case 'saved':
      return (
        <SavedView
          key={viewKey}
          attendance={view.attendance}
          outcome={view.outcome}
          onOtherAction={() => showView({ kind: 'punch', attendance: view.attendance })}
          onDone={showIdle}
        />
      );
    case 'refusal':
      return <RefusalView key={viewKey} reason={view.reason} onDone={showIdle} />;
    default:
      return (
        <>
          <IdleView
            onSampleChip={handleChip}
            onOpenMenu={() =>
              showView(isDemo ? { kind: 'menu' } : { kind: 'pin', purpose: 'menu' })
            }
            onTurnOnNfc={() =>
              isDemo ? nfc.openSettings() : showView({ kind: 'pin', purpose: 'nfcSettings' })
            }
          />
          {view.kind === 'pin' && (
            <AdminPinSheet
              onAccept={
                view.purpose === 'menu' ? () => showView({ kind: 'menu' }) : unlockForNfcSettings
              }
              onClose={showIdle}
            />
          )}
          {view.kind === 'menu' && <AdminMenuSheet onClose={showIdle} />}
        </>
      );
  }
}
