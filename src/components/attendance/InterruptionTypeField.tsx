import { BREAK_CODE } from '@tapsheet/core/model/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterruptionTypes } from '../../hooks/useInterruptionTypes';
import { SelectField } from '../inputs/SelectField';
import { IconBadge } from '../lists/IconBadge';
import { describeInterruptionType } from './record-appearance';

interface InterruptionTypeFieldProps {
  value: string | null;
  onChange: (interruptionTypeId: string | null) => void;
  error: string | undefined;
  includesBreak?: boolean;
}

/** Chooses an active interruption type, or keeps the current one. */
export function InterruptionTypeField({
  includesBreak,
  ...field
}: InterruptionTypeFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useInterruptionTypes()
    .filter(type => type.active || type.id === field.value)
    .filter(type => includesBreak || type.code !== BREAK_CODE)
    .map(type => {
      const { label, icon, tone } = describeInterruptionType(t, type);
      return { value: type.id, label, icon, leading: <IconBadge icon={icon} tone={tone} /> };
    });
  return (
    <SelectField
      label={t('common.fields.type')}
      icon={options.find(option => option.value === field.value)?.icon}
      options={options}
      {...field}
    />
  );
}
