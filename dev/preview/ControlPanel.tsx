import { useState, type ReactElement } from 'react';
import { FAULTS, TEST_CHIPS, TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../dev-settings';
import type { DeviceState } from '../fakes/device-state';
import type { FakeDevice } from '../fakes/fake-device';
import { API_URL } from './preview-window';

const TOGGLES: { label: string; on: Partial<DeviceState>; off: Partial<DeviceState> }[] = [
  { label: 'Offline', on: { isConnected: false }, off: { isConnected: true } },
  { label: 'NFC off', on: { nfcStatus: 'disabled' }, off: { nfcStatus: 'enabled' } },
  { label: 'No NFC hardware', on: { nfcStatus: 'unsupported' }, off: { nfcStatus: 'enabled' } },
  {
    label: 'Camera denied',
    on: { cameraPermission: 'blocked' },
    off: { cameraPermission: 'granted' },
  },
  {
    label: 'Location denied',
    on: { locationPermission: 'blocked' },
    off: { locationPermission: 'granted' },
  },
  { label: 'Not device owner', on: { adminLevel: 'none' }, off: { adminLevel: 'owner' } },
  {
    label: 'Administrator rights refused',
    on: { adminLevel: 'none', adminLevelAfterRequest: 'none' },
    off: { adminLevelAfterRequest: 'admin' },
  },
  { label: 'Storage full', on: { isStorageFull: true }, off: { isStorageFull: false } },
];

function setFault(fault: string): Promise<Response> {
  return fetch(`${API_URL}/dev/fault`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ fault }),
  });
}

export function ControlPanel({ device }: { device: FakeDevice }): ReactElement {
  const [customUid, setCustomUid] = useState('');
  return (
    <>
      <h2>Tap a chip</h2>
      {TEST_CHIPS.map(({ uid, description }) => (
        <button key={uid} onClick={() => device.tapChip(uid)}>
          <code>{uid}</code> <small>{description}</small>
        </button>
      ))}
      <div className="row">
        <input
          aria-label="Chip UID"
          placeholder="Another UID"
          value={customUid}
          onChange={event => setCustomUid(event.target.value)}
        />
        <button disabled={customUid === ''} onClick={() => device.tapChip(customUid)}>
          Tap
        </button>
      </div>

      <h2>Device state</h2>
      {TOGGLES.map(({ label, on, off }) => (
        <label key={label}>
          <input
            type="checkbox"
            onChange={event => device.updateState(event.target.checked ? on : off)}
          />{' '}
          {label}
        </label>
      ))}

      <h2>Server fault</h2>
      <select aria-label="Server fault" onChange={event => setFault(event.target.value)}>
        {FAULTS.map(fault => (
          <option key={fault}>{fault}</option>
        ))}
      </select>

      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <p key={email}>
          <code>{email}</code> <br /> <small>{description}</small>
        </p>
      ))}
      <p>
        <small>Password</small> <code>{TEST_LOGIN_PASSWORD}</code>
      </p>
    </>
  );
}
