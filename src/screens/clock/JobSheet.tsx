import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSubscribedSyncEngine } from '../../hooks/useSync';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import type { ClockFlow, ClockRequest } from './useClockFlow';

interface JobSheetProps {
  flow: ClockFlow;
  attendance: EmployeeAttendance;
  action: ClockRequest['action'] | undefined;
}

export function JobSheet({
  flow,
  attendance: { employee, state },
  action,
}: JobSheetProps): ReactElement {
  const { t } = useTranslation();
  const engine = useSubscribedSyncEngine();
  const jobOptions = engine
    .listJobChoices(employee.id)
    .map(job => ({ value: job.id, label: job.name, description: job.code }));
  // A record with a null jobId continues the shift's job, so a running job cannot be cleared.
  const canHaveNoJob = !action && !state.jobId && !engine.getPunchSettings().jobRequired;
  return (
    <OptionSheet<string | null>
      title={t('terminal.punch.chooseJob')}
      options={
        canHaveNoJob ? [{ value: null, label: t('common.noJob') }, ...jobOptions] : jobOptions
      }
      selectedValues={[flow.nextJobId ?? state.jobId]}
      onSelect={jobId => flow.selectJob(jobId, action)}
      onClose={flow.closeSheet}
    />
  );
}
