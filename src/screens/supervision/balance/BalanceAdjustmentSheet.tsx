import { balanceAdjustmentInputSchema } from '@tapsheet/core/api/balances';
import { getMonthOfDate, HOUR_MINUTES } from '@tapsheet/core/timesheet/local-time';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MonthSwitcher } from '../../../components/attendance/MonthSwitcher';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { createDecimalTextSchema } from '../../../components/forms/decimal-text-schema';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';
import { ChoicePills } from '../../../components/inputs/ChoicePills';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { EqualWidthRow } from '../../../components/layout/EqualWidthRow';
import { useToday } from '../../../hooks/useNow';
import { useAdjustBalanceMutation } from '../../../redux/api/supervision-endpoints';

const MAX_HOURS = 9_999;

function sumMinutes({ hours, minutes }: { hours: number; minutes: number }): number {
  return Math.round(hours * HOUR_MINUTES + minutes);
}

const formSchema = balanceAdjustmentInputSchema
  .extend({
    sign: z.number(),
    hours: createDecimalTextSchema(z.number().min(0).max(MAX_HOURS)),
    minutes: createDecimalTextSchema(z.number().min(0).lt(HOUR_MINUTES)),
  })
  .refine(values => sumMinutes(values) !== 0, {
    path: ['hours'],
    error: 'supervision.balance.zeroAmount',
  });

interface BalanceAdjustmentSheetProps {
  employeeId: string;
  onClose: () => void;
}

export function BalanceAdjustmentSheet({
  employeeId,
  onClose,
}: BalanceAdjustmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonthOfDate(useToday());
  const [adjustBalance] = useAdjustBalanceMutation();
  const form = useZodForm(formSchema, {
    sign: 1,
    hours: '0',
    minutes: '0',
    month: currentMonth,
    reason: '',
  });
  const signOptions = [
    { value: 1, label: t('supervision.balance.add') },
    { value: -1, label: t('supervision.balance.subtract') },
  ];

  async function submitAdjustment(values: z.output<typeof formSchema>): Promise<void> {
    const { sign, month, reason } = values;
    await adjustBalance({ employeeId, month, reason, minutes: sign * sumMinutes(values) }).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t('supervision.balance.adjust')}
      form={form}
      onSubmit={submitAdjustment}
      onClose={onClose}
    >
      <FormField form={form} name="sign">
        {field => <ChoicePills options={signOptions} {...field} />}
      </FormField>
      <EqualWidthRow>
        {(['hours', 'minutes'] as const).map(name => (
          <FormTextField
            key={name}
            form={form}
            name={name}
            label={t(`supervision.balance.${name}`)}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </EqualWidthRow>
      <FormTextField
        form={form}
        name="reason"
        icon={MessageSquareText}
        label={t('common.reason')}
        hint={t('supervision.balance.reasonHint')}
      />
      <FieldFrame label={t('supervision.balance.month')}>
        <Card isFlush>
          <FormField form={form} name="month">
            {({ value, onChange }) => (
              <MonthSwitcher month={value} maxMonth={currentMonth} onChange={onChange} />
            )}
          </FormField>
        </Card>
      </FieldFrame>
    </FormSheet>
  );
}
