import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCentreOptions } from '../../hooks/useCentreOptions';
import { FormField, FormTextField } from '../forms/FormField';
import type { ZodForm } from '../forms/useZodForm';
import { MultiSelectField } from '../inputs/SelectField';
import { RowGroup } from '../lists/RowGroup';
import { MAX_PIN_LENGTH, type DeviceFormValues } from './device-form-schema';
import { PunchOptionRow } from './PunchOptionRow';

const PUNCH_OPTIONS = ['photoOn', 'gpsOn', 'jobRequired'] as const;

interface DeviceSettingsFieldsProps {
  form: ZodForm<DeviceFormValues, DeviceFormValues>;
  /** The device has a PIN, which an empty field keeps. */
  hasPin?: boolean;
}

/** Every setting of a device except its mode. Only a terminal has centres and a PIN. */
export function DeviceSettingsFields({ form, hasPin }: DeviceSettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [mode, centreIds] = useWatch({ control: form.control, name: ['mode', 'centreIds'] });
  const centreOptions = useCentreOptions(centreIds);
  return (
    <>
      <FormTextField form={form} name="name" label={t('admin.deviceFields.name')} icon={Tag} />
      {mode === 'terminal' && (
        <>
          <FormField form={form} name="centreIds">
            {field => (
              <MultiSelectField
                label={t('admin.home.centres')}
                hint={t('admin.deviceFields.centresHint')}
                placeholder={t('common.allCentres')}
                icon={Building}
                options={centreOptions}
                {...field}
              />
            )}
          </FormField>
          <FormTextField
            form={form}
            name="adminPin"
            label={t(hasPin ? 'admin.deviceFields.newPin' : 'admin.deviceFields.pin')}
            hint={t(hasPin ? 'admin.deviceFields.newPinHint' : 'admin.deviceFields.pinHint')}
            icon={KeyRound}
            inputMode="numeric"
            autoComplete="off"
            maxLength={MAX_PIN_LENGTH}
            isSecret
          />
        </>
      )}
      <RowGroup>
        {PUNCH_OPTIONS.map(option => (
          <FormField key={option} form={form} name={option}>
            {field => <PunchOptionRow option={option} {...field} />}
          </FormField>
        ))}
      </RowGroup>
    </>
  );
}
