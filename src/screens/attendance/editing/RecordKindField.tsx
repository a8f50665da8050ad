import { sortByName } from '@tapsheet/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '../../../components/attendance/record-appearance';
import { SelectField } from '../../../components/inputs/SelectField';
import { IconBadge } from '../../../components/lists/IconBadge';
import { useMonthContext } from '../month/month-context';
import type { RecordValues } from './record-defaults';

export type RecordKind = Pick<RecordValues, 'type' | 'interruptionTypeId'>;

interface RecordKindFieldProps {
  value: RecordKind;
  onChange: (kind: RecordKind) => void;
}

function getKindKey({ type, interruptionTypeId }: RecordKind): string | null {
  return type === 'interruptionStart' ? interruptionTypeId : type;
}

/** Chooses an arrival, a departure, the start of one type of interruption, or an end. */
export function RecordKindField({ value, onChange }: RecordKindFieldProps): ReactElement {
  const { t } = useTranslation();
  const { interruptionTypes } = useMonthContext().view.calculationInput;
  const selectedKey = getKindKey(value);
  const startKinds = sortByName(interruptionTypes)
    .filter(({ id, active }) => active || id === selectedKey)
    .map(({ id }): RecordKind => ({ type: 'interruptionStart', interruptionTypeId: id }));
  const kinds: RecordKind[] = [
    { type: 'arrival', interruptionTypeId: null },
    { type: 'departure', interruptionTypeId: null },
    ...startKinds,
    { type: 'interruptionEnd', interruptionTypeId: null },
  ];
  const options = kinds.map(kind => {
    const { label, icon, tone } = describeRecord(t, kind, interruptionTypes);
    return { value: getKindKey(kind), label, icon, leading: <IconBadge icon={icon} tone={tone} /> };
  });

  function selectKind(key: string | null): void {
    // `value` comes first, so that an end which is chosen again keeps its interruption type.
    onChange([value, ...kinds].find(kind => getKindKey(kind) === key) ?? value);
  }

  return (
    <SelectField
      label={t('common.fields.type')}
      icon={options.find(option => option.value === selectedKey)?.icon}
      options={options}
      value={selectedKey}
      onChange={selectKind}
    />
  );
}
