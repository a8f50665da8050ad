import type { DeviceView } from '@tapsheet/core/api/devices';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useRevokeDeviceMutation } from '../../../redux/api/device-endpoints';

interface RevokeDeviceSheetProps {
  device: DeviceView;
  onRevoked: () => void;
  onClose: () => void;
}

export function RevokeDeviceSheet({
  device,
  onRevoked,
  onClose,
}: RevokeDeviceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [revokeDevice] = useRevokeDeviceMutation();
  const hasPendingPunches = device.pendingCount > 0;

  async function confirmRevocation(): Promise<void> {
    await revokeDevice(device.id).unwrap();
    showSuccessToast(t('admin.devices.revokedToast'));
    onRevoked();
  }

  return (
    <ConfirmSheet
      title={t('admin.devices.revokeTitle', { name: device.name })}
      message={t(`admin.devices.revokeMessages.${device.userId ? 'ownPhone' : device.mode}`, {
        userName: device.userName,
      })}
      confirmLabel={t('admin.devices.revoke')}
      isDestructive
      onConfirm={confirmRevocation}
      onClose={onClose}
    >
      {(hasPendingPunches || device.isOffline) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={
            hasPendingPunches
              ? t('admin.devices.pendingWarning', { count: device.pendingCount })
              : t('admin.devices.offlineWarning')
          }
        />
      )}
    </ConfirmSheet>
  );
}
