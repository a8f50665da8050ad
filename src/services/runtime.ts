import { createHttpApiClient, type ApiClient } from './api/api-client';
import { createHttpClient } from './api/http-client';
import { createReachabilityTracker } from './api/reachability-tracker';
import { createTrustedClock, type TrustedClock } from './clock/trusted-clock';
import { createDemoSandbox, type DemoSandbox } from './demo/demo-sandbox';
import type { Services } from './services';
import { getCallerId, type AppSession } from './session/session';
import { createTokenStore, type TokenStore } from './session/token-store';
import { createEmitter, type Emitter } from './subscription';

/** The device's services, and the app-wide objects that are built on them. */
export interface Runtime {
  services: Services;
  clock: TrustedClock;
  tokenStore: TokenStore;
  demoSandbox: DemoSandbox;
  /** Emits after each request whether the server answered. */
  reachabilityEvents: Emitter<boolean>;
  /** Emits the id of a caller that the server no longer accepts. */
  sessionExpiryEvents: Emitter<string>;
  /** Emits once the sandbox has the last punches of a demo role that the visitor has left. */
  demoUploadEvents: Emitter<void>;
  createApiClient(session: AppSession): ApiClient;
}

export function createRuntime(services: Services): Runtime {
  const clock = createTrustedClock(services.systemClock, services.storage.openStore('settings'));
  const tokenStore = createTokenStore(services.secureStorage);
  const demoSandbox = createDemoSandbox(services, clock);
  const reachabilityEvents = createEmitter<boolean>();
  const trackReachability = createReachabilityTracker(reachabilityEvents.emit);
  const sessionExpiryEvents = createEmitter<string>();

  function createApiClient({ caller, serverUrl }: AppSession): ApiClient {
    if (serverUrl === null) {
      return demoSandbox.createApiClient(caller);
    }
    const callerId = getCallerId(caller);
    return createHttpApiClient(
      createHttpClient({
        serverUrl,
        callerId,
        tokenStore,
        adapter: services.httpAdapter,
        files: services.files,
        trackReachability,
        onSessionExpired: () => sessionExpiryEvents.emit(callerId),
      }),
    );
  }

  return {
    services,
    clock,
    tokenStore,
    demoSandbox,
    reachabilityEvents,
    sessionExpiryEvents,
    demoUploadEvents: createEmitter(),
    createApiClient,
  };
}
