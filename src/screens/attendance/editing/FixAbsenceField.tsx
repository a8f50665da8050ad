import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeInterruptionType,
  findInterruptionType,
} from '../../../components/attendance/record-appearance';
import { DateField } from '../../../components/inputs/DateField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMonthContext } from '../month/month-context';
import type { FixOption } from './fix-steps';

interface FixAbsenceFieldProps {
  option: FixOption;
  /** The last day of the absence, or null to add none. */
  value: string | null;
  onChange: (endDate: string | null) => void;
}

/** Renders nothing for an option without an absence. */
export function FixAbsenceField({
  option,
  value,
  onChange,
}: FixAbsenceFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const { fix, absence } = option;
  if (!absence) {
    return null;
  }
  const { label } = describeInterruptionType(
    t,
    findInterruptionType(interruptionTypes, absence.interruptionTypeId),
  );
  return (
    <>
      {fix.kind === 'addDeparture' && (
        <RowGroup>
          <SwitchRow
            label={t('attendance.fix.addAbsence')}
            hint={`${label} · ${formatDateRange(absence.startDate, value ?? absence.endDate)}`}
            value={value !== null}
            onChange={isOn => onChange(isOn ? absence.endDate : null)}
          />
        </RowGroup>
      )}
      {value !== null && (
        <DateField
          label={t('attendance.fix.absenceEndDate')}
          value={value}
          minDate={absence.startDate}
          onChange={onChange}
        />
      )}
    </>
  );
}
