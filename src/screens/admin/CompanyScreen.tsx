import { companySettingsSchema } from '@tapsheet/core/api/company';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { PunchOptionRow } from '../../components/devices/PunchOptionRow';
import { createDecimalTextSchema } from '../../components/forms/decimal-text-schema';
import { FormField, FormTextField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { DateField } from '../../components/inputs/DateField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSession } from '../../hooks/useSession';
import { AutomaticBreakSheet } from './company/AutomaticBreakSheet';
import { useSaveCompany } from './company/useSaveCompany';

const PHONE_OPTIONS = [
  { option: 'photoOn', fieldName: 'defaultPhotoOn' },
  { option: 'gpsOn', fieldName: 'defaultGpsOn' },
  { option: 'jobRequired', fieldName: 'defaultJobRequired' },
] as const;

const formSchema = companySettingsSchema
  .omit({ defaultHasAutomaticBreak: true, isChecklistHidden: true })
  .extend({ retentionDays: createDecimalTextSchema(companySettingsSchema.shape.retentionDays) });
type FormValues = z.output<typeof formSchema>;

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  const saveCompany = useSaveCompany();
  const [isBreakSheetOpen, setIsBreakSheetOpen] = useState(false);
  const [unconfirmedValues, setUnconfirmedValues] = useState<FormValues>();
  const [isSaved, setIsSaved] = useState(false);
  const form = useZodForm(formSchema, { ...company, retentionDays: String(company.retentionDays) });

  async function saveValues(values: FormValues): Promise<void> {
    await saveCompany(values);
    setIsSaved(true);
  }

  async function submitValues(values: FormValues): Promise<void> {
    if (values.retentionDays < company.retentionDays) {
      setUnconfirmedValues(values);
    } else {
      await saveValues(values);
    }
  }

  return (
    <FormScreen
      title={t('admin.home.company')}
      form={form}
      onSubmit={submitValues}
      isFinished={isSaved}
      shouldStayAfterSubmit
    >
      <FormTextField form={form} name="name" label={t('admin.company.name')} icon={Building} />
      <FormField form={form} name="trackingStartDate">
        {field => (
          <DateField
            label={t('admin.company.startDate')}
            hint={t('admin.company.startDateHint')}
            placeholder={t('admin.company.notSet')}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      </FormField>
      <RowGroup>
        <ListRow
          icon={Utensils}
          title={t('admin.automaticBreak.title')}
          subtitle={t(`admin.automaticBreak.${company.defaultHasAutomaticBreak ? 'on' : 'off'}`)}
          onPress={() => setIsBreakSheetOpen(true)}
        />
      </RowGroup>
      <FieldFrame label={t('admin.company.phones')} hint={t('admin.company.phonesHint')}>
        <RowGroup>
          {PHONE_OPTIONS.map(({ option, fieldName }) => (
            <FormField key={option} form={form} name={fieldName}>
              {field => <PunchOptionRow option={option} {...field} />}
            </FormField>
          ))}
        </RowGroup>
      </FieldFrame>
      <FormTextField
        form={form}
        name="retentionDays"
        label={t('admin.company.retention')}
        hint={t('admin.company.retentionHint')}
        icon={ShieldCheck}
        inputMode="numeric"
      />
      <FieldFrame label={t('admin.company.server')} hint={t('admin.company.serverHint')}>
        <RowGroup>
          <ListRow icon={Globe} title={t('admin.company.timezone')} value={company.timezone} />
          <ListRow
            icon={Send}
            title={t('admin.company.erpCompanyCode')}
            value={company.erpCompanyCode ?? t('admin.company.notSet')}
          />
        </RowGroup>
      </FieldFrame>
      {isBreakSheetOpen && <AutomaticBreakSheet onClose={() => setIsBreakSheetOpen(false)} />}
      {unconfirmedValues && (
        <ConfirmSheet
          title={t('admin.company.shortenTitle')}
          message={t('admin.company.shortenMessage', { count: unconfirmedValues.retentionDays })}
          confirmLabel={t('admin.company.shorten')}
          isDestructive
          onConfirm={() => saveValues(unconfirmedValues)}
          onClose={() => setUnconfirmedValues(undefined)}
        />
      )}
    </FormScreen>
  );
}
