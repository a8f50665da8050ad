import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getAppVersion(): string;
  getDeviceModel(): string;
  getElapsedRealtimeMs(): number;
  getBootCount(): number;
  /** PBKDF2-HMAC-SHA256 over UTF-8 inputs. Resolves with 32 bytes as lower-case hex. */
  deriveKey(password: string, salt: string, iterationCount: number): Promise<string>;
  /** Calls fsync on the file at the absolute `path`. */
  flushFile(path: string): Promise<void>;
}

export const NativeSystem = TurboModuleRegistry.getEnforcing<Spec>('TapsheetSystem');
