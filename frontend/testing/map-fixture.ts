import type { MapMarker } from '@quadhop/domain/map/map-features';
import { buildNetwork, buildOperator, buildTripDetail } from '@quadhop/domain/testing/map-builders';
import {
  getTransitNetworkContract,
  getTransitSnapshotContract,
  getTripStopTimesContract,
} from '@quadhop/domain/transit/contracts';
import type { TransitNetwork } from '@quadhop/domain/transit/network';
import type { AvailableOperator, OperatorSnapshot } from '@quadhop/domain/transit/snapshot';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { MapViewProps } from '../services/map-view';
import { advanceTime, renderApp } from './render-app';
import { createTestServices, type TestServiceOptions, type TestServices } from './test-services';

type WireFormat<T> = T extends Date
  ? string
  : T extends object
    ? { [Key in keyof T]: WireFormat<T[Key]> }
    : T;

export function toWireFormat<T>(value: T): WireFormat<T> {
  return JSON.parse(JSON.stringify(value));
}

/** What the fake transit functions answer. A test can change it between polls. */
export interface TransitServer {
  network: TransitNetwork;
  operators: OperatorSnapshot[];
  /** How far the phone's clock is ahead of the server's. */
  deviceClockErrorMs: number;
}

export interface MapFixture {
  services: TestServices;
  server: TransitServer;
}

export function createMapFixture(
  overrides: Partial<TransitServer> = {},
  serviceOptions?: TestServiceOptions,
): MapFixture {
  const services = createTestServices(serviceOptions);
  const server = {
    network: buildNetwork(),
    operators: [buildOperator()],
    deviceClockErrorMs: 0,
    ...overrides,
  };
  const getServerTime = (): Date => new Date(Date.now() - server.deviceClockErrorMs);
  jest.setSystemTime(Date.now() + server.deviceClockErrorMs);

  services.functions.setHandler(getTransitNetworkContract, ({ version }) =>
    version === server.network.version
      ? { status: 'unchanged' as const }
      : { status: 'changed' as const, network: server.network },
  );
  services.functions.setHandler(getTransitSnapshotContract, () =>
    toWireFormat({
      serverTime: getServerTime(),
      networkVersion: server.network.version,
      operators: server.operators,
    }),
  );
  services.functions.setHandler(getTripStopTimesContract, () =>
    toWireFormat({ serverTime: getServerTime(), trip: buildTripDetail() }),
  );
  return { services, server };
}

export async function renderMap({ services }: MapFixture, params?: object): Promise<void> {
  await renderApp(services, { tab: 'Map', params });
  await advanceTime(0);
}

export function getMapProps({ services }: MapFixture): MapViewProps {
  const props = (services.MapView as jest.Mock<null, [MapViewProps]>).mock.lastCall?.[0];
  if (!props) throw new Error('services.MapView has not been rendered');
  return props;
}

export function getMarkerIds(fixture: MapFixture): MapMarker['id'][] {
  return getMapProps(fixture).markers.map((marker) => marker.id);
}

export async function pressMarker(fixture: MapFixture, markerId: string): Promise<void> {
  act(() => getMapProps(fixture).onMarkerPress?.(markerId));
  await advanceTime(0);
}

/** Renders the map and opens The Oval, whose operator's snapshot takes `overrides`. */
export async function openStop(overrides: Partial<AvailableOperator> = {}): Promise<MapFixture> {
  const fixture = createMapFixture({ operators: [buildOperator(overrides)] });
  await renderMap(fixture);
  await pressMarker(fixture, 'stop:marguerite:oval');
  return fixture;
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function getSheet(): ReturnType<typeof within> {
  return within(screen.getByTestId('map-sheet'));
}
