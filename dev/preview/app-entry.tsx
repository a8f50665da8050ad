import { getAdapter } from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakeDevice } from '../fakes/fake-device';
import { browserDialogs } from './browser-dialogs';
import { API_URL } from './preview-window';

const device = createFakeDevice({
  serverUrl: API_URL,
  httpAdapter: getAdapter('xhr'),
  initialState: { languages: [...navigator.languages] },
  storedValues: localStorage,
  dialogs: browserDialogs,
});
window.fakeDevice = device;

const services = { ...device.services, crashReporter: { reportError: console.error } };
const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(<App services={services} />);
