import { setupListeners } from '@reduxjs/toolkit/query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { connectionChanged } from '../redux/reducers/connection-reducer';
import { sessionExpired } from '../redux/reducers/session-reducer';
import type { AppThunk } from '../redux/store';
import type { Unsubscribe } from '../services/subscription';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useOptionalSession } from './useSession';

const HEALTH_POLL_INTERVAL_MS = 10_000;

function subscribeToRuntimeEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, reachabilityEvents, sessionExpiryEvents }) =>
    setupListeners(dispatch, (_, { onOnline, onOffline, onFocus, onFocusLost }) => {
      function updateConnection(isOnline: boolean): void {
        if (isOnline !== getState().connection.isOnline) {
          dispatch(connectionChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      }

      updateConnection(services.network.isConnected());
      const subscriptions = [
        services.network.subscribeToConnection(updateConnection),
        reachabilityEvents.subscribe(updateConnection),
        sessionExpiryEvents.subscribe(callerId => dispatch(sessionExpired(callerId))),
        services.appLifecycle.subscribeToForeground(isInForeground =>
          dispatch(isInForeground ? onFocus() : onFocusLost()),
        ),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    });
}

/** Dispatches connection, foreground and session-expiry events, and polls an unreachable server. */
export function useSessionMonitor(): void {
  const dispatch = useAppDispatch();
  const runtime = useRuntime();
  const session = useOptionalSession();
  const isOnline = useIsOnline();

  useEffect(() => dispatch(subscribeToRuntimeEvents()), [dispatch]);

  useEffect(() => {
    if (!session || isOnline) {
      return undefined;
    }
    // The outcome arrives through `reachabilityEvents`.
    const timer = setInterval(
      () => runtime.createApiClient(session).checkHealth().catch(noop),
      HEALTH_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [runtime, session, isOnline]);
}
