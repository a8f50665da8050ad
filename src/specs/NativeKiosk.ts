import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getAdminLevel(): Promise<'owner' | 'admin' | 'none'>;
  /** Resolves when the system prompt closes, whatever the user chose. */
  requestAdminRights(explanation: string): Promise<void>;
  getLockLevel(): Promise<'locked' | 'pinned' | 'none'>;
  startKiosk(): Promise<void>;
  stopKiosk(): Promise<void>;
  releaseDevice(): Promise<void>;
}

export const NativeKiosk = TurboModuleRegistry.getEnforcing<Spec>('TapsheetKiosk');
