import {
  getNextActions,
  getOtherActions,
  startsWork,
  type PunchAction,
} from '@tapsheet/core/timesheet/next-actions';
import type { Job } from '@tapsheet/core/model/catalog';
import { compact } from 'es-toolkit';
import { useReducer, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Notice } from '../../../components/feedback/Notice';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/usePermission';
import { useCachedCatalogs, usePunchSettings, useSyncEngine } from '../../../hooks/useSync';
import type { CameraHandle } from '../../../services/camera/camera';
import type { EmployeeAttendance, PunchRequest } from '../../../services/sync/sync-engine';
import { spacing } from '../../../themes/tokens';
import { Countdown } from '../Countdown';
import { useTerminalLayout } from '../useTerminalLayout';
import { ActionGrid } from './ActionGrid';
import { CheckCamera } from './CheckCamera';
import { JobPicker } from './JobPicker';
import { MissingRecordNotice } from './MissingRecordNotice';
import { PunchFooter } from './PunchFooter';
import { PunchHeader } from './PunchHeader';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const INACTIVITY_TIMEOUT_MS = 15_000;

type PunchStep =
  | { kind: 'nextActions' }
  | { kind: 'otherActions' }
  | { kind: 'job'; action: PunchAction; jobs: Job[] };

interface PunchViewProps {
  attendance: EmployeeAttendance;
  onSave: (request: Omit<PunchRequest, 'employeeId'>) => Promise<void>;
  onCancel: () => void;
}

export function PunchView({ attendance, onSave, onCancel }: PunchViewProps): ReactElement {
  const { t } = useTranslation();
  const { scaleSize } = useTerminalLayout();
  const engine = useSyncEngine();
  const { interruptionTypes } = useCachedCatalogs();
  const { photoOn, jobRequired } = usePunchSettings();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasCameraPermission = usePermission('camera').status === 'granted';
  const cameraRef = useRef<CameraHandle>(null);
  const [step, setStep] = useState<PunchStep>({ kind: 'nextActions' });
  const [interactionCount, restartCountdown] = useReducer((count: number) => count + 1, 0);
  const submission = useAsyncAction((action: PunchAction, jobId?: string) => {
    restartCountdown();
    return onSave({ action, jobId, takePhoto: cameraRef.current?.takePhoto });
  });
  const [primaryAction, ...secondaryActions] = getNextActions(attendance.state, interruptionTypes);

  function showStep(nextStep: PunchStep): void {
    setStep(nextStep);
    restartCountdown();
  }

  // A required job never blocks the punch of an employee who has none to choose from.
  function selectAction(action: PunchAction): void {
    const needsJob = jobRequired && startsWork(action, interruptionTypes);
    const jobs = needsJob ? engine.listJobChoices(attendance.employee.id) : [];
    if (jobs.length > 0) {
      showStep({ kind: 'job', action, jobs });
    } else {
      void submission.runAction(action);
    }
  }

  const buttons =
    step.kind === 'nextActions'
      ? compact([
          { label: t('common.cancel'), onPress: onCancel },
          !isOnline && {
            label: t('terminal.punch.otherAction'),
            onPress: () => showStep({ kind: 'otherActions' }),
          },
        ])
      : [{ label: t('common.back'), onPress: () => showStep({ kind: 'nextActions' }) }];

  return (
    <SafeAreaView style={styles.fill}>
      <View
        aria-busy={submission.isRunning}
        onTouchStart={restartCountdown}
        style={[
          styles.fill,
          { gap: scaleSize(18), padding: scaleSize(26) },
          isKeyboardVisible && styles.aboveKeyboard,
          submission.isRunning && styles.saving,
        ]}
      >
        <PunchHeader attendance={attendance}>
          {photoOn && hasCameraPermission && <CheckCamera ref={cameraRef} />}
        </PunchHeader>
        {step.kind === 'nextActions' && (
          <>
            <MissingRecordNotice state={attendance.state} />
            <ActionGrid
              primaryAction={primaryAction}
              actions={secondaryActions}
              onSelect={selectAction}
            />
          </>
        )}
        {step.kind === 'otherActions' && (
          <>
            <Notice tone="warning" message={t('terminal.punch.otherActionHint')} />
            <ActionGrid
              actions={getOtherActions(attendance.state, interruptionTypes)}
              onSelect={selectAction}
            />
          </>
        )}
        {step.kind === 'job' && (
          <JobPicker
            jobs={step.jobs}
            onSelect={job => submission.runAction(step.action, job.id)}
            onQueryChange={restartCountdown}
          />
        )}
        <PunchFooter
          // With the keyboard open, the jobs need the height of the buttons.
          buttons={isKeyboardVisible ? [] : buttons}
          countdown={
            <Countdown
              key={interactionCount}
              durationMs={INACTIVITY_TIMEOUT_MS}
              tone="neutral"
              onTimeout={onCancel}
            />
          }
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aboveKeyboard: { gap: spacing.sm, paddingVertical: spacing.sm },
  saving: { opacity: 0.7, pointerEvents: 'none' },
});
