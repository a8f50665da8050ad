import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useSubscribedSyncEngine } from '../../hooks/useSync';
import type { EmployeeAttendance } from '../../services/sync/sync-engine';
import type { ClockFlow } from './useClockFlow';

interface JobRowProps {
  flow: ClockFlow;
  attendance: EmployeeAttendance;
}

/** Changes the job during work, and otherwise chooses it for the next punch. */
export function JobRow({
  flow,
  attendance: { employee, state },
}: JobRowProps): ReactElement | null {
  const { t } = useTranslation();
  const engine = useSubscribedSyncEngine();
  if (engine.listJobChoices(employee.id).length === 0) {
    return null;
  }
  const isWorking = state.presence === 'in' && !state.isPastDeadline;
  const jobId = isWorking ? state.jobId : (flow.nextJobId ?? state.jobId);
  const job = engine.getCatalogs().jobs.find(({ id }) => id === jobId);
  const placeholder = t(engine.getPunchSettings().jobRequired ? 'common.choose' : 'common.noJob');
  return (
    <RowGroup>
      <ListRow
        icon={ClipboardList}
        title={t('common.job')}
        subtitle={job?.name ?? placeholder}
        onPress={() => flow.showSheet({ kind: 'job', action: isWorking ? 'changeJob' : undefined })}
      />
    </RowGroup>
  );
}
