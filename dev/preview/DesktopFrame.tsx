import './desktop.css';

import type { ReactNode } from 'react';

import { FIXTURE_AREAS } from '../fixture-server/areas';
import {
  CheckboxControl,
  NumberControl,
  SelectControl,
  useDeviceState,
} from './controls';
import { getPreviewDevice } from './previewDevice';

const CAMERA_RESULTS = ['requestable', 'granted', 'blocked', 'unavailable'];
const LOCATION_RESULTS = [...CAMERA_RESULTS, 'approximate'];
const SAMPLE_URLS = [
  '',
  'placard://scan',
  'placard://search',
  'placard://p/nyc-50800001',
  'placard://unknown',
];
const LOCATIONS = [
  ...FIXTURE_AREAS,
  { name: 'Outside coverage', center: { lat: 48.8566, lng: 2.3522 } },
];

function LocationControl() {
  const { lat, lng } = useDeviceState();
  const selectedIndex = LOCATIONS.findIndex(
    ({ center }) => center.lat === lat && center.lng === lng,
  );
  return (
    <label>
      Area
      <select
        value={selectedIndex}
        onChange={event =>
          getPreviewDevice().setState({
            ...LOCATIONS[Number(event.target.value)]?.center,
          })
        }
      >
        <option value={-1} disabled>
          Custom
        </option>
        {LOCATIONS.map(({ name }, index) => (
          <option key={name} value={index}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** An iframe gives the app a phone-sized window, which modals and window dimensions depend on. */
export function DesktopFrame() {
  const { outputs } = useDeviceState();
  return (
    <main>
      <div className="phone">
        <iframe title="Placard" src={window.location.href} />
      </div>
      <aside>
        <header>
          <h1>Placard preview</h1>
          <p>
            The sample businesses and their grades are fictional. These controls
            simulate the phone.
          </p>
        </header>
        <ControlGroup title="Location">
          <LocationControl />
          <NumberControl label="Latitude" stateKey="lat" step={0.0002} />
          <NumberControl label="Longitude" stateKey="lng" step={0.0002} />
          <NumberControl
            label="Accuracy (m)"
            stateKey="accuracyMeters"
            step={10}
          />
          <CheckboxControl label="Position fix" stateKey="hasPositionFix" />
        </ControlGroup>
        <ControlGroup title="Scan (drag the street to turn)">
          <NumberControl
            label="Heading (°)"
            stateKey="headingDegrees"
            step={5}
          />
          <NumberControl
            label="Accuracy (°)"
            stateKey="compassAccuracyDegrees"
            step={5}
          />
          <CheckboxControl label="Has camera" stateKey="hasCamera" />
          <CheckboxControl label="Has compass" stateKey="hasCompass" />
        </ControlGroup>
        <ControlGroup title="Permissions">
          <SelectControl
            label="Location"
            stateKey="locationPermission"
            options={LOCATION_RESULTS}
          />
          <SelectControl
            label="Camera"
            stateKey="cameraPermission"
            options={CAMERA_RESULTS}
          />
        </ControlGroup>
        <ControlGroup title="Device">
          <CheckboxControl label="Online" stateKey="isOnline" />
          <CheckboxControl
            label="Storage writable"
            stateKey="isStorageWritable"
          />
          <NumberControl label="Text scale" stateKey="textScale" step={0.25} />
        </ControlGroup>
        <ControlGroup title="Links and shortcuts">
          <SelectControl
            label="Open"
            stateKey="incomingUrl"
            options={SAMPLE_URLS}
          />
        </ControlGroup>
        <ControlGroup title="Shares and opened links">
          {outputs.length === 0 && <p>Nothing yet.</p>}
          {outputs
            .map(({ type, value }, index) => (
              <output key={index}>
                <b>{type}</b> {value}
              </output>
            ))
            .reverse()}
        </ControlGroup>
      </aside>
    </main>
  );
}
