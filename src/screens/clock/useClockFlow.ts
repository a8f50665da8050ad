import type { SyncRecord } from '@tapsheet/core/api/sync';
import { startsWork, type PunchAction } from '@tapsheet/core/timesheet/next-actions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeRecord,
  findInterruptionType,
} from '../../components/attendance/record-appearance';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useRuntime';
import { useCachedCatalogs, usePunchSettings, useSyncEngine } from '../../hooks/useSync';
import type { PunchOutcome, PunchRequest } from '../../services/sync/sync-engine';
import type { PunchPermissions } from './usePunchPermissions';

export type ClockRequest = Omit<PunchRequest, 'employeeId'>;

export type ClockSheet =
  | { kind: 'actions'; actions: PunchAction[] }
  | { kind: 'repeat'; action: PunchAction; recentPunch: SyncRecord }
  | { kind: 'holiday'; action: PunchAction }
  | { kind: 'absenceRequest'; action: PunchAction }
  /** Without `action`, the job is kept for the next punch that starts work. */
  | { kind: 'job'; action?: ClockRequest['action'] }
  | { kind: 'photo'; request: ClockRequest };

export interface ClockFlow {
  sheet: ClockSheet | undefined;
  nextJobId: string | null;
  isSaving: boolean;
  showSheet(sheet: ClockSheet): void;
  /** Closes `sheet`, but not the sheet of the next step that has replaced it. */
  closeSheet(): void;
  selectPrimaryAction(action: PunchAction): void;
  selectAction(action: PunchAction): void;
  /** Goes through the job and photo steps that apply, then saves. */
  startPunch(action: PunchAction): void;
  selectJob(jobId: string | null, action?: ClockRequest['action']): void;
  savePunch(request: ClockRequest): Promise<void>;
}

export function useClockFlow(employeeId: string, permissions: PunchPermissions): ClockFlow {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { haptics, crashReporter } = useServices();
  const engine = useSyncEngine();
  const { interruptionTypes } = useCachedCatalogs();
  const { jobRequired } = usePunchSettings();
  const [sheet, showSheet] = useState<ClockSheet>();
  const [nextJobId, setNextJobId] = useState<string | null>(null);

  function showPunchConfirmation(request: ClockRequest, { status, record }: PunchOutcome): void {
    const action =
      request.action === 'changeJob'
        ? t('clock.jobChange')
        : describeRecord(t, record, interruptionTypes).label;
    const key = status === 'saved' ? 'clock.saved' : 'terminal.punch.alreadySaved';
    haptics.playPattern('success');
    showSuccessToast(t(key, { action, time: formatTime(record.at) }));
    if (request.jobId) {
      setNextJobId(null);
    }
  }

  const { runAction: savePunch, isRunning: isSaving } = useAsyncAction(
    async (request: ClockRequest) => {
      try {
        showPunchConfirmation(request, await engine.savePunch({ ...request, employeeId }));
        void permissions.requestMissingPermissions();
      } catch (error) {
        crashReporter.reportError(error);
        haptics.playPattern('refusal');
        showErrorToast(t('terminal.storageFailure.message'));
      }
      showSheet(undefined);
    },
  );

  function continueWithPhoto(request: ClockRequest): void {
    showSheet(permissions.canTakePhoto ? { kind: 'photo', request } : undefined);
    if (!permissions.canTakePhoto) {
      void savePunch(request);
    }
  }

  function startPunch(action: PunchAction): void {
    if (!startsWork(action, interruptionTypes)) {
      continueWithPhoto({ action });
    } else if (jobRequired && !nextJobId && engine.listJobChoices(employeeId).length > 0) {
      showSheet({ kind: 'job', action });
    } else {
      continueWithPhoto({ action, jobId: nextJobId });
    }
  }

  function selectAction(action: PunchAction): void {
    const interruptionType = findInterruptionType(interruptionTypes, action.interruptionTypeId);
    if (action.type === 'interruptionStart' && interruptionType?.code === 'HOLIDAY') {
      showSheet({ kind: 'holiday', action });
    } else {
      startPunch(action);
    }
  }

  // The button changes its action after each press, so a double press would end the new shift.
  function selectPrimaryAction(action: PunchAction): void {
    const recentPunch = engine.getAttendance(employeeId)?.recentPunch;
    if (recentPunch) {
      showSheet({ kind: 'repeat', action, recentPunch });
    } else {
      startPunch(action);
    }
  }

  function selectJob(jobId: string | null, action?: ClockRequest['action']): void {
    const currentJobId = engine.getAttendance(employeeId)?.state.jobId;
    if (action === undefined) {
      setNextJobId(jobId);
    } else if (action !== 'changeJob' || jobId !== currentJobId) {
      continueWithPhoto({ action, jobId });
    }
  }

  return {
    sheet,
    nextJobId,
    isSaving,
    showSheet,
    closeSheet: () => showSheet(openSheet => (openSheet === sheet ? undefined : openSheet)),
    selectPrimaryAction,
    selectAction,
    startPunch,
    selectJob,
    savePunch,
  };
}
