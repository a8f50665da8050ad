import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { SyncEngineContext } from '../hooks/useSync';
import { baseApi } from '../redux/api/base-api';
import { useAppDispatch } from '../redux/hooks';
import { sessionRefreshed } from '../redux/reducers/session-reducer';
import type { AppThunk } from '../redux/store';
import { getCallerId, type AppSession } from '../services/session/session';
import { createSyncEngine } from '../services/sync/create-sync-engine';
import type { SyncEngine } from '../services/sync/sync-engine';

type SyncProviderProps = PropsWithChildren<{ session: AppSession }>;

function createSessionEngine(session: AppSession): AppThunk<SyncEngine> {
  return (dispatch, getState, runtime) =>
    createSyncEngine(runtime, session, {
      onUploaded: () => dispatch(baseApi.util.invalidateTags(['Attendance'])),
      onSettingsChanged: ({ company, device }) => {
        const caller = getState().session.current?.caller;
        if (caller && getCallerId(caller) === getCallerId(session.caller)) {
          const isTerminal = caller.kind === 'terminal' && device !== null;
          dispatch(
            sessionRefreshed({ company, caller: isTerminal ? { ...caller, device } : caller }),
          );
        }
      },
    });
}

function EngineProvider({ session, children }: SyncProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const [engine] = useState(() => dispatch(createSessionEngine(session)));
  useEffect(() => engine.startSync(), [engine]);
  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

/** Runs the caller's sync engine, and replaces it when a user's right to punch changes. */
export function SyncProvider(props: SyncProviderProps): ReactElement {
  const { caller } = props.session;
  const key =
    caller.kind === 'user' ? [caller.user.employeeId, caller.user.mustChangePassword] : [];
  return <EngineProvider key={key.join()} {...props} />;
}
