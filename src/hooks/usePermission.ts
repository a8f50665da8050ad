import { useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/permissions/permissions';
import { useServices } from './useRuntime';

export interface PermissionState {
  name: PermissionName;
  /** Undefined until the first check. Android reveals `blocked` only in answer to a request. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, unless the permission is granted or blocked. Never rejects. */
  requestPermission(): Promise<void>;
  /** Requests the permission, or opens the app's system settings when it is blocked. */
  resolveDenial(): Promise<void>;
}

/** Checks again whenever the app returns to the foreground, such as from the system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions, appLifecycle, crashReporter } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    function applyCheckResult(isGranted: boolean): void {
      if (isGranted) {
        setStatus('granted');
      } else {
        setStatus(previousStatus => (previousStatus === 'blocked' ? 'blocked' : 'denied'));
      }
    }

    function refreshStatus(): void {
      permissions.hasPermission(name).then(applyCheckResult, crashReporter.reportError);
    }

    refreshStatus();
    return appLifecycle.subscribeToForeground(refreshStatus);
  }, [name, permissions, appLifecycle, crashReporter]);

  function requestPermission(): Promise<void> {
    return permissions.requestPermission(name).then(setStatus, crashReporter.reportError);
  }

  return {
    name,
    status,
    requestPermission,
    resolveDenial: () =>
      status === 'blocked'
        ? permissions.openAppSettings().catch(crashReporter.reportError)
        : requestPermission(),
  };
}
