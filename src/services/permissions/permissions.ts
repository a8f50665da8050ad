export type PermissionName = 'camera' | 'location';

/** `blocked` is a permanent denial, which only the system settings can change. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  hasPermission(name: PermissionName): Promise<boolean>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}
