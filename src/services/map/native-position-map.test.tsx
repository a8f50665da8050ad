import { render } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { NativePositionMap } from './native-position-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(),
  Circle: jest.fn(),
}));

const getProps = component => component.mock.lastCall[0];

function renderMap(accuracyM) {
  render(<NativePositionMap lat={50.08} lon={14.42} accuracyM={accuracyM} color="#62C268" />);
}

beforeEach(() => jest.clearAllMocks());

test('shows the pin on a lite map without a toolbar', () => {
  renderMap(12);

  expect(getProps(MapView)).toMatchObject({ liteMode: true, toolbarEnabled: false });
  expect(getProps(Marker).coordinate).toEqual({ latitude: 50.08, longitude: 14.42 });
});

test('zooms out to fit a large accuracy circle', () => {
  renderMap(2000);

  expect(getProps(Circle).radius).toBe(2000);
  expect(getProps(MapView).region.latitudeDelta).toBeCloseTo(0.054, 3);
});

test('draws no circle when the accuracy is unknown', () => {
  renderMap(null);

  expect(Circle).not.toHaveBeenCalled();
});
