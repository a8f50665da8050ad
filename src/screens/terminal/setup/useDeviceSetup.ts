import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceFormValues } from '../../../components/devices/device-form-schema';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useServices } from '../../../hooks/useRuntime';
import { useIsDemo, useSession } from '../../../hooks/useSession';
import { useCreateDeviceMutation } from '../../../redux/api/device-endpoints';
import { useAppDispatch } from '../../../redux/hooks';
import { startTerminalSession } from '../../../redux/session-thunks';
import type { AdminLevel } from '../../../services/kiosk/kiosk-controller';
import { openSettingsStore } from '../../../services/session/session';
import { saveManagedPhone } from '../../../services/sync/phone-identity';
import { findTerminalId, saveTerminalId } from '../../../services/sync/terminal-identity';

export type SetupResult = 'phoneRegistered' | 'terminalStarted' | 'rightsRefused';

interface DeviceSetup {
  /** Undefined until Android has answered. */
  adminLevel: AdminLevel | undefined;
  requestAdminRights(): Promise<AdminLevel>;
  setUpDevice(values: DeviceFormValues): Promise<SetupResult>;
}

export function useDeviceSetup(): DeviceSetup {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kiosk, permissions, pinHasher, storage, crashReporter } = useServices();
  const session = useSession();
  const isDemo = useIsDemo();
  const settingsStore = openSettingsStore(storage, session);
  const [createDevice] = useCreateDeviceMutation();
  const [adminLevel, setAdminLevel] = useState<AdminLevel>();

  useEffect(() => {
    kiosk.getAdminLevel().then(setAdminLevel, crashReporter.reportError);
  }, [kiosk, crashReporter]);

  async function requestAdminRights(): Promise<AdminLevel> {
    const level = await kiosk.requestAdminRights(t('terminal.lock.rightsExplanation'));
    setAdminLevel(level);
    return level;
  }

  // A locked device cannot show a permission prompt. A denial does not stop the setup.
  async function requestPunchPermissions({ photoOn, gpsOn }: DeviceFormValues): Promise<void> {
    if (photoOn) {
      await permissions.requestPermission('camera');
    }
    if (gpsOn) {
      await permissions.requestPermission('location');
    }
  }

  async function registerPhone({ adminPin, ...settings }: DeviceFormValues): Promise<SetupResult> {
    const { device } = await createDevice({ ...settings, centreIds: [] }).unwrap();
    saveManagedPhone(settingsStore, session.company.id, device);
    showSuccessToast(t('terminal.setup.registered'));
    return 'phoneRegistered';
  }

  async function startTerminal({ adminPin, ...settings }: DeviceFormValues): Promise<SetupResult> {
    const adminPinHash = await pinHasher.hashPin(adminPin);
    const replacedDeviceId = findTerminalId(settingsStore, session.company.id);
    const registration = await createDevice({
      ...settings,
      adminPinHash,
      replacedDeviceId,
    }).unwrap();
    const { device, accessToken, refreshToken } = registration;
    saveTerminalId(settingsStore, session.company.id, device.id);
    const tokens = accessToken && refreshToken ? { accessToken, refreshToken } : undefined;
    await dispatch(startTerminalSession(session, device, tokens));
    return 'terminalStarted';
  }

  async function setUpDevice(values: DeviceFormValues): Promise<SetupResult> {
    const isTerminal = values.mode === 'terminal';
    if (isTerminal && !isDemo && (await requestAdminRights()) === 'none') {
      return 'rightsRefused';
    }
    await requestPunchPermissions(values);
    return isTerminal ? startTerminal(values) : registerPhone(values);
  }

  return { adminLevel, requestAdminRights, setUpDevice };
}
