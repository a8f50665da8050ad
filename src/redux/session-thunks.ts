import type { LoginInput, LoginResult, PasswordChange, Tokens } from '@tapsheet/core/api/auth';
import type { Device } from '@tapsheet/core/model/device';
import { noop } from 'es-toolkit';
import { requestLogin } from '../services/api/account-api';
import type { DemoRole } from '../services/demo/demo-callers';
import type { Runtime } from '../services/runtime';
import { getCallerId, isDemoSession, type AppSession } from '../services/session/session';
import { removeCachedMonths } from '../services/storage/month-cache';
import { baseApi } from './api/base-api';
import { sessionEnded, sessionStarted } from './reducers/session-reducer';
import { settingsChanged } from './reducers/settings-reducer';
import type { AppThunk } from './store';

function startSession(session: AppSession, tokens: Tokens): AppThunk {
  return async (dispatch, _, { tokenStore, reachabilityEvents }) => {
    await tokenStore.setTokens(getCallerId(session.caller), tokens);
    reachabilityEvents.emit(true);
    dispatch(sessionStarted(session));
  };
}

function startUserSession(
  serverUrl: string | null,
  { user, company, ...tokens }: LoginResult,
): AppThunk {
  return startSession({ caller: { kind: 'user', user }, company, serverUrl }, tokens);
}

async function discardTokens(runtime: Runtime, session: AppSession): Promise<void> {
  if (isDemoSession(session)) {
    return;
  }
  // The request is not awaited, so that signing out also works offline.
  runtime.createApiClient(session).endSession().catch(noop);
  await runtime.tokenStore.removeTokens(getCallerId(session.caller));
}

export function signIn(serverUrl: string, input: LoginInput): AppThunk {
  return async (dispatch, _, { services }) => {
    const result = await requestLogin(serverUrl, services.httpAdapter, input);
    dispatch(settingsChanged({ serverUrl }));
    await dispatch(startUserSession(serverUrl, result));
  };
}

/** The server ends every session of the user and answers with the tokens of a new one. */
export function changePassword(session: AppSession, change: PasswordChange): AppThunk {
  return async (dispatch, _, runtime) => {
    const result = await runtime.createApiClient(session).changePassword(change);
    await dispatch(startUserSession(session.serverUrl, result));
    // A profile that was requested before the change would restore `mustChangePassword`.
    dispatch(baseApi.util.resetApiState());
  };
}

/** Replaces the administrator's session with the terminal's own. The demo has no `tokens`. */
export function startTerminalSession(
  adminSession: AppSession,
  device: Device,
  tokens: Tokens | undefined,
): AppThunk {
  return async (dispatch, _, runtime) => {
    const session: AppSession = { ...adminSession, caller: { kind: 'terminal', device } };
    if (tokens) {
      await runtime.tokenStore.setTokens(device.id, tokens);
    }
    dispatch(sessionStarted(session));
    await discardTokens(runtime, adminSession);
  };
}

export function startDemoSession(role: DemoRole): AppThunk {
  return async (dispatch, _, { demoSandbox }) => {
    dispatch(sessionStarted(await demoSandbox.openSession(role)));
  };
}

export function resetDemo(role: DemoRole): AppThunk {
  return (dispatch, _, { demoSandbox }) => {
    demoSandbox.wipeData();
    return dispatch(startDemoSession(role));
  };
}

/** Pending punches stay in the queue. */
export function signOut(): AppThunk {
  return async (dispatch, getState, runtime) => {
    const session = getState().session.current;
    dispatch(sessionEnded());
    removeCachedMonths(runtime.services.storage);
    if (session) {
      await discardTokens(runtime, session);
    }
  };
}
