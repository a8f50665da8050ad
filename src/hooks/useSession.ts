import type { User } from '@tapsheet/core/model/user';
import { requireUser } from '@tapsheet/core/use-cases/access';
import { useMemo } from 'react';
import { useAppSelector } from '../redux/hooks';
import type { ApiClient } from '../services/api/api-client';
import { isDemoSession, type AppSession } from '../services/session/session';
import { useRuntime } from './useRuntime';

export function useOptionalSession(): AppSession | null {
  return useAppSelector(state => state.session.current);
}

/** For components that are mounted only while someone is signed in. */
export function useSession(): AppSession {
  const session = useOptionalSession();
  if (!session) {
    throw new Error('useSession must be called while a session exists');
  }
  return session;
}

export function useUser(): User {
  return requireUser(useSession().caller);
}

export function useIsDemo(): boolean {
  return useAppSelector(
    ({ session }) => session.current !== null && isDemoSession(session.current),
  );
}

/** For calls whose result is not cached, such as a file. Other data goes through RTK Query. */
export function useApiClient(): ApiClient {
  const runtime = useRuntime();
  const session = useSession();
  return useMemo(() => runtime.createApiClient(session), [runtime, session]);
}
