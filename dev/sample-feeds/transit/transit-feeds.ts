import { OPERATOR_IDS, OPERATORS, type OperatorId } from '@quadhop/domain/transit/operators';
import type { Router } from 'express';

import type { SampleFeedGroup } from '../../server/sample-feed';
import { CAPTURES, createCapturedGtfs, type Capture } from './captured-gtfs';
import { MARGUERITE_NETWORK } from './marguerite-network';
import {
  createBartRouter,
  createCaltrainRouter,
  createMargueriteRouter,
  createSamTransRouter,
  SAMPLE_511_API_KEY,
  type RouterOptions,
} from './operator-routers';
import { BART_NETWORK, CALTRAIN_NETWORK } from './rail-networks';
import { createSampleGtfs } from './sample-gtfs';
import type { SampleNetwork } from './sample-network';
import { SAMTRANS_NETWORK } from './samtrans-network';
import { Simulation } from './simulation';

interface SampleOperator {
  network: SampleNetwork;
  capture: Capture | null;
  createRouter(options: RouterOptions): Router;
}

const SAMPLE_OPERATORS: Record<OperatorId, SampleOperator> = {
  // Marguerite keeps its sample, so that the campus has buses at every hour.
  marguerite: { network: MARGUERITE_NETWORK, capture: null, createRouter: createMargueriteRouter },
  caltrain: {
    network: CALTRAIN_NETWORK,
    capture: CAPTURES.caltrain,
    createRouter: createCaltrainRouter,
  },
  bart: {
    network: BART_NETWORK,
    capture: CAPTURES.bart,
    createRouter: createBartRouter,
  },
  samtrans: {
    network: SAMTRANS_NETWORK,
    capture: CAPTURES.samtrans,
    createRouter: createSamTransRouter,
  },
};

export interface TransitFeedOptions {
  usesCaptures: boolean;
  getNowMs(): number;
}

export function createTransitFeeds({
  usesCaptures,
  getNowMs,
}: TransitFeedOptions): SampleFeedGroup {
  return {
    feeds: OPERATOR_IDS.map((operatorId) => ({
      id: operatorId,
      label: OPERATORS[operatorId].name,
      createRouter(isStale) {
        const { network, capture, createRouter } = SAMPLE_OPERATORS[operatorId];
        const gtfsZip =
          usesCaptures && capture ? createCapturedGtfs(capture) : createSampleGtfs(network);
        const simulation = new Simulation(gtfsZip, { hasCancellations: operatorId === 'caltrain' });
        return createRouter({ simulation, isStale, getNowMs });
      },
    })),
    getEnvironment: (feedsUrl) => ({
      TRANSIT_REFRESH_INTERVAL_MS: '5000',
      TRANSIT_511_API_KEY: SAMPLE_511_API_KEY,
      TRANSIT_511_HOURLY_QUOTA: '10000',
      CALTRAIN_511_URL: `${feedsUrl}/caltrain`,
      SAMTRANS_511_URL: `${feedsUrl}/samtrans`,
      BART_SCHEDULE_URL: `${feedsUrl}/bart/google_transit.zip`,
      BART_TRIP_UPDATES_URL: `${feedsUrl}/bart/tripupdate.aspx`,
      BART_ALERTS_URL: `${feedsUrl}/bart/alerts.aspx`,
      MARGUERITE_SCHEDULE_URL: `${feedsUrl}/marguerite/google_transit.zip`,
      MARGUERITE_ETA_SPOT_URL: `${feedsUrl}/marguerite/service.php`,
    }),
    // The functions default to the real URLs.
    liveEnvironment: { TRANSIT_511_API_KEY: 'unset', TRANSIT_511_HOURLY_QUOTA: '60' },
  };
}
