import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from './permissions';

// Android 12 requires both location permissions in one request. An approximate grant is enough.
const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

export const nativePermissions: Permissions = {
  hasPermission: async name =>
    Object.values(await checkMultiple(ANDROID_PERMISSIONS[name])).includes(RESULTS.GRANTED),
  requestPermission: async name => {
    const statuses = Object.values(await requestMultiple(ANDROID_PERMISSIONS[name]));
    if (statuses.includes(RESULTS.GRANTED)) {
      return 'granted';
    }
    return statuses.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
  },
  openAppSettings: () => openSettings('application'),
};
