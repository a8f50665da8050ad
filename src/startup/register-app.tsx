import { retry } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services/services';
import { showStartupFailure } from './startup-failure';

// The Keystore can be briefly unavailable after a boot, when nobody is there to press a button.
const AUTOMATIC_RETRY_OPTIONS = { retries: 3, delay: 1000 };

/** Registers a root that stays empty behind the splash screen until the services exist. */
export function registerApp(
  App: ComponentType<{ services: Services }>,
  createServices: () => Promise<Services>,
): void {
  // Android remounts the root when it recreates the activity; the services live for the process.
  let servicesPromise: Promise<Services> | undefined;

  function loadServices(onLoad: (services: Services) => void): void {
    servicesPromise ??= retry(createServices, AUTOMATIC_RETRY_OPTIONS);
    servicesPromise.then(onLoad, () => {
      servicesPromise = undefined;
      void BootSplash.hide();
      showStartupFailure(() => loadServices(onLoad));
    });
  }

  function Root(): ReactElement | null {
    const [services, setServices] = useState<Services>();
    useEffect(() => loadServices(setServices), []);
    return services ? <App services={services} /> : null;
  }

  registerRootComponent(Root);
}
