import type { SyncRecord } from '@tapsheet/core/api/sync';
import { createContext, useSyncExternalStore } from 'react';
import type {
  Catalogs,
  EmployeeAttendance,
  PunchSettings,
  SyncEngine,
  SyncStatus,
} from '../services/sync/sync-engine';
import { useNowMs } from './useNow';
import { useRequiredContext } from './useRequiredContext';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** For event handlers. The component does not re-render when the engine's data changes. */
export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

/** For reading during a render. The component re-renders when the engine's data changes. */
export function useSubscribedSyncEngine(): SyncEngine {
  const engine = useSyncEngine();
  useSyncExternalStore(engine.subscribe, engine.getRevision);
  return engine;
}

export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export function useCachedCatalogs(): Catalogs {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getCatalogs);
}

export function usePunchSettings(): PunchSettings {
  // The settings and the catalogs are one cache entry, so they change together.
  useCachedCatalogs();
  return useSyncEngine().getPunchSettings();
}

/** Recalculated each minute. Undefined for an employee who is not in the cache. */
export function useEmployeeAttendance(employeeId: string): EmployeeAttendance | undefined {
  useNowMs();
  return useSubscribedSyncEngine().getAttendance(employeeId);
}

/** The employee's recent and queued records, each with its `syncState`. */
export function useLocalRecords(employeeId: string): SyncRecord[] {
  return useSubscribedSyncEngine().listRecords(employeeId);
}
