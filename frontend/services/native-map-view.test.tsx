import { POLL_INTERVAL_MS } from '@quadhop/domain/map/polling';
import type { ImageMarker, VehicleMarker } from '@quadhop/domain/map/map-features';
import { CAMPUS_REGION } from '@quadhop/domain/map/region';
import { buildOperator, buildVehicle, getPointNorth } from '@quadhop/domain/testing/map-builders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { MapMarker, Polyline } from 'react-native-maps';

import { createMapFixture, renderMap } from '../testing/map-fixture';
import { advanceTime } from '../testing/render-app';
import type { MapViewProps } from './map-view';
import { GOOGLE_MAP_STYLES } from './map/google-map-style';
import { MARKER_IMAGES } from './map/marker-images';
import { GLIDE_DURATION_MS } from './map/marker-layout';
import { NativeMapView } from './native-map-view';

// The library's own components render. Only its native module and commands are replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
const animateMarker = jest
  .spyOn(MapMarker.prototype, 'animateMarkerToCoordinate')
  .mockImplementation();
const redrawMarker = jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation();
const renderMarker = jest.spyOn(MapMarker.prototype, 'render');

const PIN: ImageMarker = { kind: 'image', id: 'pin', icon: 'pin', label: 'Venue', lat: 1, lng: 2 };
const BUS: VehicleMarker = {
  kind: 'vehicle',
  id: 'bus',
  label: 'Marguerite X bus',
  lat: 1,
  lng: 2,
  badgeText: 'X',
  color: '#B3362C',
  bearing: 90,
  isStale: false,
};
const DEFAULT_PROPS: MapViewProps = {
  accessibilityLabel: 'Map',
  camera: CAMPUS_REGION,
  markers: [],
  userLocation: null,
  colorScheme: 'light',
  isReducedMotion: false,
};

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(MapMarker);

function reportMapReady() {
  const [nativeMap] = getMap().findAll((node) => typeof node.type === 'string');
  act(() => nativeMap?.props.onMapReady());
}

/** Returns a function that renders the map again with some props changed. */
function renderReadyMap(props: Partial<MapViewProps>) {
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />);
  reportMapReady();
  return (changedProps: Partial<MapViewProps>) =>
    screen.rerender(<NativeMapView {...DEFAULT_PROPS} {...props} {...changedProps} />);
}

function advanceFrame() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.clearAllMocks());

describe('the camera', () => {
  const camera = { lat: 1, lng: 2, latDelta: 3, lngDelta: 4 };
  const region = { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 };

  it('is not moved or padded before the map is ready', () => {
    render(<NativeMapView {...DEFAULT_PROPS} padding={{ top: 1, bottom: 2 }} />);
    advanceFrame();

    expect(animateToRegion).not.toHaveBeenCalled();
    expect(getMap().props.mapPadding).toBeUndefined();
  });

  it.each([
    [false, 400],
    [true, 0],
  ])('with isReducedMotion %s moves in %i ms', (isReducedMotion, expectedDurationMs) => {
    const update = renderReadyMap({ isReducedMotion });

    update({ camera });
    advanceFrame();

    expect(animateToRegion).toHaveBeenLastCalledWith(region, expectedDurationMs);
  });

  it('is not moved in the frame that changes the padding', () => {
    const update = renderReadyMap({});

    update({ camera, padding: { top: 0, bottom: 300 } });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('repeats its last move when the map becomes ready again', () => {
    renderReadyMap({})({ camera });
    advanceFrame();
    animateToRegion.mockClear();

    reportMapReady();
    advanceFrame();

    expect(animateToRegion.mock.calls).toEqual([[region, 400]]);
  });

  it('stays where the member left it when the map becomes ready again', () => {
    renderReadyMap({});
    fireEvent(getMap(), 'regionChangeComplete', region, { isGesture: true });

    reportMapReady();
    advanceFrame();

    expect(animateToRegion).toHaveBeenLastCalledWith(region, 400);
  });

  it('stays where the member left it when other props change', () => {
    const update = renderReadyMap({});
    advanceFrame();
    animateToRegion.mockClear();

    update({ markers: [PIN], isReducedMotion: true, padding: { top: 0, bottom: 300 } });
    advanceFrame();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('reports the region after a gesture', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    fireEvent(getMap(), 'regionChangeComplete', region, { isGesture: true });

    expect(onRegionChange).toHaveBeenCalledWith(camera);
  });
});

describe('the map', () => {
  it('follows a change to the dark scheme', () => {
    const update = renderReadyMap({});

    update({ colorScheme: 'dark' });

    expect(getMap().props).toMatchObject({
      userInterfaceStyle: 'dark',
      customMapStyle: GOOGLE_MAP_STYLES.dark,
    });
  });

  it('uses a map type that the platform has', () => {
    renderReadyMap({});

    const expectedType = Platform.select({ ios: 'mutedStandard', android: 'standard' });
    expect(getMap().props.mapType).toBe(expectedType);
  });

  it('reports the coordinates of a press', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    getMap().props.onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  it('draws a dimmed line in a translucent route colour', () => {
    const points = [{ lat: 1, lng: 2 }];

    renderReadyMap({ polylines: [{ id: 'x', points, color: '#B3362C', emphasis: 'dimmed' }] });

    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      coordinates: [{ latitude: 1, longitude: 2 }],
      strokeColor: '#B3362C38',
    });
  });
});

describe('an image marker', () => {
  it('is an image without a view', () => {
    renderReadyMap({ markers: [PIN] });

    expect(getMarker().props).toMatchObject({ image: MARKER_IMAGES.pin, tracksViewChanges: false });
    expect(getMarker().props.children).toBeUndefined();
  });

  it("puts a pin's tip on its coordinates on both providers", () => {
    renderReadyMap({ markers: [PIN] });

    expect(getMarker().props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -26 },
    });
  });

  it('reports its id when pressed', () => {
    const onMarkerPress = jest.fn();
    renderReadyMap({ markers: [PIN], onMarkerPress });

    getMarker().props.onPress();

    expect(onMarkerPress).toHaveBeenCalledWith('pin');
  });
});

describe('a vehicle', () => {
  const movedBus = { ...BUS, lat: 5 };
  const movedCoordinate = { latitude: 5, longitude: 2 };

  it('glides from its last position to the reported one', () => {
    const update = renderReadyMap({ markers: [BUS] });

    update({ markers: [movedBus] });

    expect(getMarker().props.coordinate).toEqual({ latitude: 1, longitude: 2 });
    expect(animateMarker.mock.calls).toEqual([[movedCoordinate, GLIDE_DURATION_MS]]);
  });

  it('rests at the reported position and goes no further', async () => {
    renderReadyMap({ markers: [BUS] })({ markers: [movedBus] });

    await advanceTime(10 * GLIDE_DURATION_MS);

    expect(getMarker().props.coordinate).toEqual(movedCoordinate);
    expect(animateMarker).toHaveBeenCalledTimes(1);
  });

  it('jumps under reduced motion', () => {
    const update = renderReadyMap({ markers: [BUS], isReducedMotion: true });

    update({ markers: [movedBus] });

    expect(getMarker().props.coordinate).toEqual(movedCoordinate);
    expect(animateMarker).not.toHaveBeenCalled();
  });

  it.each([
    ['its heading', 1, { ...BUS, bearing: 180 }],
    ['only its position', 0, movedBus],
  ])('when %s changes is redrawn %i times', (_, expectedCount, changedBus) => {
    const update = renderReadyMap({ markers: [BUS] });
    redrawMarker.mockClear();

    update({ markers: [changedBus] });

    expect(redrawMarker).toHaveBeenCalledTimes(expectedCount);
  });

  it('is the only marker that a poll re-renders when it alone has moved', async () => {
    const parkedBus = buildVehicle({ id: 'marguerite:parked' });
    const fixture = createMapFixture({
      operators: [buildOperator({ vehicles: [parkedBus, buildVehicle()] })],
    });
    fixture.services.MapView = NativeMapView;
    await renderMap(fixture);
    reportMapReady();
    renderMarker.mockClear();

    const vehicles = [parkedBus, buildVehicle(getPointNorth(-100))];
    fixture.server.operators = [buildOperator({ vehicles })];
    await advanceTime(POLL_INTERVAL_MS);

    const renderedIds = renderMarker.mock.contexts.map((marker) => marker.props.identifier);
    expect(renderedIds).toEqual(['vehicle:marguerite:bus-1']);
  });
});
