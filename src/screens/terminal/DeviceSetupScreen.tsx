import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import {
  newDeviceFormSchema,
  type DeviceFormValues,
} from '../../components/devices/device-form-schema';
import { DeviceSettingsFields } from '../../components/devices/DeviceSettingsFields';
import { Notice } from '../../components/feedback/Notice';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useNfcStatus } from '../../hooks/useNfc';
import { useIsDemo } from '../../hooks/useSession';
import { LockLevelCard } from './setup/LockLevelCard';
import { ModeChoice } from './setup/ModeChoice';
import { PermissionSteps } from './setup/PermissionSteps';
import { useDeviceSetup, type SetupResult } from './setup/useDeviceSetup';

const DEFAULT_VALUES: DeviceFormValues = {
  name: '',
  mode: 'terminal',
  centreIds: [],
  photoOn: false,
  gpsOn: false,
  jobRequired: false,
  adminPin: '',
};

export function DeviceSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const nfcStatus = useNfcStatus();
  const { adminLevel, requestAdminRights, setUpDevice } = useDeviceSetup();
  const [result, setResult] = useState<SetupResult>();
  const form = useZodForm(newDeviceFormSchema, DEFAULT_VALUES);
  const { control, resetField } = form;
  const [mode, photoOn, gpsOn] = useWatch({ control, name: ['mode', 'photoOn', 'gpsOn'] });
  // The demo's terminal has sample chips, so it needs no reader.
  const isTerminalDisabled = nfcStatus === 'unsupported' && !isDemo;

  useEffect(() => {
    if (isTerminalDisabled) {
      resetField('mode', { defaultValue: 'mobile' });
    }
  }, [resetField, isTerminalDisabled]);

  return (
    <FormScreen
      title={t('terminal.setup.title')}
      form={form}
      submitLabel={t(`terminal.setup.modes.${mode}.submit`)}
      onSubmit={values => setUpDevice(values).then(setResult)}
      shouldStayAfterSubmit
      isFinished={result === 'phoneRegistered'}
    >
      <FormField form={form} name="mode">
        {field => <ModeChoice isTerminalDisabled={isTerminalDisabled} {...field} />}
      </FormField>
      {isTerminalDisabled && <Notice tone="warning" message={t('terminal.setup.noNfc')} />}
      <DeviceSettingsFields form={form} />
      {mode === 'terminal' && isDemo && <Notice message={t('terminal.setup.demoNotice')} />}
      {mode === 'terminal' && !isDemo && adminLevel && (
        <>
          <PermissionSteps
            isNfcEnabled={nfcStatus === 'enabled'}
            hasAdminRights={adminLevel !== 'none'}
            photoOn={photoOn}
            gpsOn={gpsOn}
            onRequestAdminRights={requestAdminRights}
          />
          <LockLevelCard isDeviceOwner={adminLevel === 'owner'} />
        </>
      )}
      {result === 'rightsRefused' && (
        <Sheet
          title={t('terminal.setup.rightsRefusedTitle')}
          onClose={() => setResult(undefined)}
          footer={
            <Button label={t('terminal.setup.acknowledge')} onPress={() => setResult(undefined)} />
          }
        >
          <Text tone="neutral">{t('terminal.setup.rightsRefusedMessage')}</Text>
        </Sheet>
      )}
    </FormScreen>
  );
}
