import type { SyncEmployee } from '@tapsheet/core/api/sync';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/feedback/toasts';
import { useChipListener } from '../../hooks/useNfc';
import { useServices } from '../../hooks/useRuntime';
import { useSyncEngine } from '../../hooks/useSync';
import type {
  EmployeeAttendance,
  PunchOutcome,
  PunchRequest,
  SyncEngine,
} from '../../services/sync/sync-engine';

export type RefusalReason = 'unknownChip' | 'notLoaded' | 'storageFailure';

/** `attendance` is a snapshot, so that a sync cannot reorder the actions during a press. */
type KioskView =
  | { kind: 'idle' }
  | { kind: 'punch'; attendance: EmployeeAttendance }
  | { kind: 'saved'; attendance: EmployeeAttendance; outcome: PunchOutcome }
  | { kind: 'refusal'; reason: RefusalReason }
  | { kind: 'pin'; purpose: 'menu' | 'nfcSettings' }
  | { kind: 'menu' };

interface KioskFlow {
  view: KioskView;
  /** Increases with each view, so that a repeated view restarts its timeout. */
  viewKey: number;
  showView(view: KioskView): void;
  showIdle(): void;
  handleChip(uid: string): void;
  savePunch(employee: SyncEmployee, request: Omit<PunchRequest, 'employeeId'>): Promise<void>;
}

const IDLE_VIEW: KioskView = { kind: 'idle' };

function getViewForChip(engine: SyncEngine, uid: string): KioskView {
  const employee = engine.findEmployeeByChip(uid);
  const attendance = employee && engine.getAttendance(employee.id);
  if (!attendance) {
    return { kind: 'refusal', reason: engine.getStatus().hasData ? 'unknownChip' : 'notLoaded' };
  }
  const record = attendance.recentPunch;
  return record
    ? { kind: 'saved', attendance, outcome: { status: 'duplicate', record } }
    : { kind: 'punch', attendance };
}

function isSamePunchView(a: KioskView, b: KioskView): boolean {
  return (
    a.kind === 'punch' &&
    b.kind === 'punch' &&
    a.attendance.employee.id === b.attendance.employee.id
  );
}

/** Decides what the terminal shows. A chip replaces any view. */
export function useKioskFlow(): KioskFlow {
  const { t } = useTranslation();
  const { haptics, crashReporter } = useServices();
  const engine = useSyncEngine();
  const [{ view, viewKey }, setState] = useState({ view: IDLE_VIEW, viewKey: 0 });
  const latestViewKeyRef = useRef(0);

  const showView = useCallback((nextView: KioskView) => {
    latestViewKeyRef.current += 1;
    setState({ view: nextView, viewKey: latestViewKeyRef.current });
  }, []);
  const showIdle = useCallback(() => showView(IDLE_VIEW), [showView]);

  function handleChip(uid: string): void {
    const nextView = getViewForChip(engine, uid);
    haptics.playPattern(nextView.kind === 'refusal' ? 'refusal' : 'read');
    if (nextView.kind === 'refusal') {
      // The chip may have been enrolled since the last poll.
      void engine.syncNow();
    }
    // A chip held near the reader is read repeatedly, which must not reset its holder's screen.
    if (!isSamePunchView(view, nextView)) {
      showView(nextView);
    }
  }

  // The next person's chip can replace the view while the photo is being taken.
  async function savePunch(
    { id: employeeId, name }: SyncEmployee,
    request: Omit<PunchRequest, 'employeeId'>,
  ): Promise<void> {
    try {
      const outcome = await engine.savePunch({ ...request, employeeId });
      const attendance = engine.getAttendance(employeeId);
      haptics.playPattern('success');
      if (latestViewKeyRef.current === viewKey) {
        showView(attendance ? { kind: 'saved', attendance, outcome } : IDLE_VIEW);
      }
    } catch (error) {
      crashReporter.reportError(error);
      haptics.playPattern('refusal');
      if (latestViewKeyRef.current === viewKey) {
        showView({ kind: 'refusal', reason: 'storageFailure' });
      } else {
        showErrorToast(t('terminal.storageFailure.named', { name }));
      }
    }
  }

  useChipListener(handleChip);

  return { view, viewKey, showView, showIdle, handleChip, savePunch };
}
