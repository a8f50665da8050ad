import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { FakeDevice } from '../fakes/fake-device';
import { ControlPanel } from './ControlPanel';

const DEVICE_SIZES = [
  { label: 'Phone', width: 390, height: 844 },
  { label: 'Small phone', width: 360, height: 640 },
  { label: 'Tablet, landscape', width: 1024, height: 640 },
  { label: 'Tablet, portrait', width: 800, height: 1280 },
];

function Preview(): ReactElement {
  const [sizeIndex, setSizeIndex] = useState(0);
  const [startCount, setStartCount] = useState(0);
  const [device, setDevice] = useState<FakeDevice>();
  const size = DEVICE_SIZES[sizeIndex];

  /** Carries the simulated state over a restart of the app. */
  function attachDevice(startedDevice: FakeDevice | undefined): void {
    startedDevice?.updateState({ ...device?.state });
    setDevice(startedDevice);
  }

  function clearAppData(): void {
    localStorage.clear();
    location.reload();
  }

  return (
    <>
      <aside>
        <h1>Tapsheet preview</h1>
        <select
          aria-label="Device size"
          onChange={event => setSizeIndex(event.target.selectedIndex)}
        >
          {DEVICE_SIZES.map(({ label }) => (
            <option key={label}>{label}</option>
          ))}
        </select>
        <div className="row">
          <button onClick={() => setStartCount(startCount + 1)}>Restart app</button>
          <button onClick={clearAppData}>Clear app data</button>
        </div>
        {device ? <ControlPanel device={device} /> : <p>Bundling the app…</p>}
      </aside>
      <section>
        <iframe
          key={startCount}
          title="Tapsheet"
          src={`/app.html${location.search}`}
          width={size?.width}
          height={size?.height}
          onLoad={event => attachDevice(event.currentTarget.contentWindow?.fakeDevice)}
        />
      </section>
    </>
  );
}

createRoot(document.body.appendChild(document.createElement('main'))).render(<Preview />);
