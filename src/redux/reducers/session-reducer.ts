import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { getCallerId, type AppSession } from '../../services/session/session';

export interface SessionState {
  current: AppSession | null;
  /** The server ended the last session, so the app opens Company login and says why. */
  hasExpired: boolean;
}

const initialState: SessionState = { current: null, hasExpired: false };

function isCurrentCaller({ current }: SessionState, callerId: string): boolean {
  return current !== null && getCallerId(current.caller) === callerId;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, action: PayloadAction<AppSession>) => ({
      current: action.payload,
      hasExpired: false,
    }),
    /** Applies the caller's current rights or settings. Ignores a payload for another caller. */
    sessionRefreshed: (state, { payload }: PayloadAction<Omit<AppSession, 'serverUrl'>>) => {
      if (state.current && isCurrentCaller(state, getCallerId(payload.caller))) {
        const refreshedSession = { ...payload, serverUrl: state.current.serverUrl };
        if (!isEqual(state.current, refreshedSession)) {
          state.current = refreshedSession;
        }
      }
    },
    sessionExpired: (state, { payload: callerId }: PayloadAction<string>) =>
      isCurrentCaller(state, callerId) ? { current: null, hasExpired: true } : state,
    sessionEnded: () => initialState,
  },
});

export const { sessionStarted, sessionRefreshed, sessionExpired, sessionEnded } =
  sessionSlice.actions;
