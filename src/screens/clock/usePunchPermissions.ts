import { compact } from 'es-toolkit';
import { useRef } from 'react';
import { usePermission, type PermissionState } from '../../hooks/usePermission';
import { usePunchSettings } from '../../hooks/useSync';

export interface PunchPermissions {
  canTakePhoto: boolean;
  /** Permissions that the device's settings need and that are not granted. */
  missingPermissions: PermissionState[];
  /** Prompts at most once. Call it after a punch, so that no prompt delays one. */
  requestMissingPermissions(): Promise<void>;
}

export function usePunchPermissions(): PunchPermissions {
  const { photoOn, gpsOn } = usePunchSettings();
  const camera = usePermission('camera');
  const location = usePermission('location');
  const hasRequestedRef = useRef(false);
  const missingPermissions = compact([photoOn && camera, gpsOn && location]).filter(
    ({ status }) => status === 'denied' || status === 'blocked',
  );

  async function requestMissingPermissions(): Promise<void> {
    // Even a blocked request pauses the activity, which would cancel the punch's position fix.
    const isLocating = gpsOn && location.status === 'granted';
    if (hasRequestedRef.current || isLocating) {
      return;
    }
    hasRequestedRef.current = true;
    // Android shows one prompt at a time.
    for (const permission of missingPermissions) {
      await permission.requestPermission();
    }
  }

  return {
    canTakePhoto: photoOn && camera.status === 'granted',
    missingPermissions,
    requestMissingPermissions,
  };
}
