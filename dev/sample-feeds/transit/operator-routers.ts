import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { Router } from 'express';

import { listRoutes, listStops, listVehicles } from './eta-spot-services';
import {
  BART_DIALECT,
  CALTRAIN_DIALECT,
  encodeAlerts,
  encodeTripUpdates,
  encodeVehiclePositions,
  SAMTRANS_DIALECT,
  type Dialect,
  type SampleAlert,
} from './gtfs-realtime-feeds';
import type { Simulation } from './simulation';

export const SAMPLE_511_API_KEY = 'sample-key';
/** Old enough to be stale and too recent to be expired. */
const STALE_FAULT_AGE_MS = 4 * MINUTE_MS;

export interface RouterOptions {
  simulation: Simulation;
  isStale(): boolean;
  getNowMs(): number;
}

const CALTRAIN_ALERT: SampleAlert = {
  header: 'Palo Alto underpass partly closed',
  description:
    'Use the ramp at University Avenue to reach the northbound platform, and allow three extra minutes.',
  stopIds: ['palo_alto'],
};
const BART_ALERT: SampleAlert = {
  header: '',
  description: 'Trains run at reduced speed between Daly City and Balboa Park for track work.',
  stopIds: [],
};

function getReportTimeMs({ isStale, getNowMs }: RouterOptions): number {
  return getNowMs() - (isStale() ? STALE_FAULT_AGE_MS : 0);
}

function create511Router(options: RouterOptions, dialect: Dialect, alerts: SampleAlert[]): Router {
  const { simulation, getNowMs } = options;
  const router = Router();
  router.use((request, response, next) => {
    if (request.query.api_key === SAMPLE_511_API_KEY) next();
    else response.status(401).send('Invalid API key');
  });
  router.get('/datafeeds', (_request, response) => {
    const trailingHtml = `<html><form action="datafeeds?api_key=${SAMPLE_511_API_KEY}"></form></html>`;
    response.send(Buffer.concat([simulation.gtfsZip, Buffer.from(trailingHtml)]));
  });
  router.get('/tripupdates', (_request, response) => {
    response.send(
      encodeTripUpdates(dialect, simulation.getState(getNowMs()), getReportTimeMs(options)),
    );
  });
  router.get('/vehiclepositions', (_request, response) => {
    const reportedAtMs = getReportTimeMs(options);
    response.send(encodeVehiclePositions(dialect, simulation.getState(reportedAtMs), reportedAtMs));
  });
  router.get('/servicealerts', (_request, response) => {
    response.send(encodeAlerts(alerts, getReportTimeMs(options)));
  });
  return router;
}

export function createCaltrainRouter(options: RouterOptions): Router {
  return create511Router(options, CALTRAIN_DIALECT, [CALTRAIN_ALERT]);
}

export function createSamTransRouter(options: RouterOptions): Router {
  return create511Router(options, SAMTRANS_DIALECT, []);
}

function createScheduleRouter({ simulation }: RouterOptions): Router {
  return Router().get('/google_transit.zip', (_request, response) => {
    response.send(simulation.gtfsZip);
  });
}

export function createBartRouter(options: RouterOptions): Router {
  const router = createScheduleRouter(options);
  router.get('/tripupdate.aspx', (_request, response) => {
    const state = options.simulation.getState(options.getNowMs());
    response.type('html').send(encodeTripUpdates(BART_DIALECT, state, getReportTimeMs(options)));
  });
  router.get('/alerts.aspx', (_request, response) => {
    response.type('html').send(encodeAlerts([BART_ALERT], getReportTimeMs(options)));
  });
  return router;
}

export function createMargueriteRouter(options: RouterOptions): Router {
  const { simulation, getNowMs } = options;
  const { index } = simulation;
  const services = new Map<unknown, (nowMs: number) => object[]>([
    [
      'get_vehicles',
      (nowMs) => listVehicles(index, simulation.getState(nowMs), nowMs, getReportTimeMs(options)),
    ],
    ['get_stops', () => listStops(index)],
    ['get_routes', () => listRoutes(index)],
  ]);
  return createScheduleRouter(options).get('/service.php', (request, response) => {
    const { service } = request.query;
    const listRecords = services.get(service);
    if (listRecords) response.json({ [String(service)]: listRecords(getNowMs()) });
    else response.sendStatus(404);
  });
}
