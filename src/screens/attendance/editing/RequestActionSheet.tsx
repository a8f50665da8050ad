import type { MonthView, RecordView } from '@tapsheet/core/api/months';
import type { ReactElement } from 'react';
import { AbsenceRequestSheet } from '../../../components/supervision/AbsenceRequestSheet';
import {
  CorrectionRequestSheet,
  type CorrectionInitialValues,
} from '../../../components/supervision/CorrectionRequestSheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { useMonthContext, type ActionSheetProps } from '../month/month-context';
import { listDayFixes } from '../month/month-figures';
import { listFixOptions } from './fix-steps';
import { proposeNextRecord } from './record-defaults';

function toRecordCorrection({
  id,
  type,
  interruptionTypeId,
  at,
}: RecordView): CorrectionInitialValues {
  return { recordId: id, type, interruptionTypeId, at };
}

/** A request concerns one record, so an open interruption gets an end, not an absence. */
function proposeCorrection(view: MonthView, date: string, nowMs: number): CorrectionInitialValues {
  const [option] = listFixOptions(view, listDayFixes(view, date, nowMs));
  if (option?.fix.kind === 'addArrival' || option?.fix.kind === 'addDeparture') {
    return { type: option.fix.kind === 'addArrival' ? 'arrival' : 'departure', at: option.fix.at };
  }
  return option?.record && option.fix.flag !== 'openInterruption'
    ? { ...toRecordCorrection(option.record), deleted: option.fix.kind === 'deleteRecord' }
    : proposeNextRecord(view, date, nowMs);
}

/** The sheet in which an employee asks for `action`. */
export function RequestActionSheet({ action, onClose }: ActionSheetProps): ReactElement | null {
  const nowMs = useRuntime().clock.getNowMs();
  const { view } = useMonthContext();

  function renderCorrectionSheet(initialValues: CorrectionInitialValues): ReactElement {
    return <CorrectionRequestSheet initialValues={initialValues} onClose={onClose} />;
  }

  switch (action.kind) {
    case 'fixDay':
      return renderCorrectionSheet(proposeCorrection(view, action.date, nowMs));
    case 'addRecord':
      return renderCorrectionSheet(proposeNextRecord(view, action.date, nowMs));
    case 'editRecord':
      return renderCorrectionSheet(toRecordCorrection(action.record));
    case 'addAbsence':
      return <AbsenceRequestSheet initialValues={{ startDate: action.date }} onClose={onClose} />;
    case 'editAbsence':
      // No request changes a stored absence.
      return null;
  }
}
