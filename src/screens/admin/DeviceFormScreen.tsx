import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import {
  existingDeviceFormSchema,
  type DeviceFormValues,
} from '../../components/devices/device-form-schema';
import { DeviceSettingsFields } from '../../components/devices/DeviceSettingsFields';
import { Notice } from '../../components/feedback/Notice';
import { showSuccessToast } from '../../components/feedback/toasts';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { RowGroup } from '../../components/lists/RowGroup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNowMs } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/route-params';
import { useListDevicesQuery, useUpdateDeviceMutation } from '../../redux/api/device-endpoints';
import { DeviceRow } from './devices/DeviceRow';
import { RevokeDeviceSheet } from './devices/RevokeDeviceSheet';

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>): ReactElement {
  const { id } = route.params.device;
  const { t } = useTranslation();
  const { pinHasher } = useServices();
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  // The status stays live, so that the revocation warning has the current `pendingCount`.
  const device =
    useListDevicesQuery().data?.items.find(item => item.id === id) ?? route.params.device;
  const [updateDevice] = useUpdateDeviceMutation();
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);
  const [isRevoked, setIsRevoked] = useState(false);
  const form = useZodForm(existingDeviceFormSchema, { ...route.params.device, adminPin: '' });

  async function saveDevice({ adminPin, ...settings }: DeviceFormValues): Promise<void> {
    const pinChange = adminPin ? { adminPinHash: await pinHasher.hashPin(adminPin) } : {};
    await updateDevice({ id, ...settings, ...pinChange }).unwrap();
    showSuccessToast(t('common.saved'));
  }

  return (
    <FormScreen
      title={t(`admin.devices.modes.${device.mode}`)}
      form={form}
      onSubmit={saveDevice}
      isFinished={isRevoked}
    >
      <RowGroup>
        <DeviceRow device={device} nowMs={nowMs} />
      </RowGroup>
      {device.isOffline && <Notice tone="warning" message={t('admin.devices.offlineNotice')} />}
      <DeviceSettingsFields form={form} hasPin />
      {device.lockLevel === 'pinned' && <Notice message={t('admin.devices.pinnedNotice')} />}
      <Button
        label={t('admin.devices.revoke')}
        icon={Unplug}
        variant="danger"
        isDisabled={!isOnline}
        onPress={() => setIsConfirmingRevocation(true)}
      />
      {isConfirmingRevocation && (
        <RevokeDeviceSheet
          device={device}
          onRevoked={() => setIsRevoked(true)}
          onClose={() => setIsConfirmingRevocation(false)}
        />
      )}
    </FormScreen>
  );
}
