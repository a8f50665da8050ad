import type { ReactElement } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { useMonthContext, type ActionSheetProps } from '../month/month-context';
import { AbsenceFormSheet } from './AbsenceFormSheet';
import { DeletionSheet } from './DeletionSheet';
import { FixSheet } from './FixSheet';
import { proposeNextRecord, toRecordValues } from './record-defaults';
import { RecordFormSheet } from './RecordFormSheet';

/** The sheet in which a user with edit rights carries out `action`. */
export function EditActionSheet({ action, onClose }: ActionSheetProps): ReactElement {
  const { clock } = useRuntime();
  const { view } = useMonthContext();
  switch (action.kind) {
    case 'fixDay':
      return <FixSheet date={action.date} onClose={onClose} />;
    case 'addRecord': {
      const initialValues = proposeNextRecord(view, action.date, clock.getNowMs());
      return <RecordFormSheet initialValues={initialValues} onClose={onClose} />;
    }
    case 'addAbsence':
      return <AbsenceFormSheet initialStartDate={action.date} onClose={onClose} />;
    case 'editRecord': {
      const { record } = action;
      return record.deleted ? (
        <DeletionSheet subject="record" item={record} onClose={onClose} />
      ) : (
        <RecordFormSheet record={record} initialValues={toRecordValues(record)} onClose={onClose} />
      );
    }
    case 'editAbsence': {
      const { absence } = action;
      return absence.deleted ? (
        <DeletionSheet subject="absence" item={absence} onClose={onClose} />
      ) : (
        <AbsenceFormSheet
          absence={absence}
          initialStartDate={absence.startDate}
          onClose={onClose}
        />
      );
    }
  }
}
