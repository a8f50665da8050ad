import { DEFAULT_API_PORT } from '../dev-settings';
import type { FakeDevice } from '../fakes/fake-device';

declare global {
  interface Window {
    /** Set in the app's frame, for the control panel and for browser tests. */
    fakeDevice?: FakeDevice;
  }
}

export const API_URL =
  new URLSearchParams(location.search).get('api') ?? `http://127.0.0.1:${DEFAULT_API_PORT}`;
