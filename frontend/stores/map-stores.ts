import { DEFAULT_LAYERS, MAP_LAYERS, type MapLayer } from '@quadhop/domain/map/layers';
import type { ServerClock } from '@quadhop/domain/map/server-clock';
import { MAX_SAVED_STOP_COUNT } from '@quadhop/domain/map/sheet-stops';
import { storedDateSchema } from '@quadhop/domain/schemas';
import { transitNetworkSchema, type TransitNetwork } from '@quadhop/domain/transit/network';
import * as z from 'zod';

import type { MemberStoreDefinition } from './member-session';

export const MAP_LAYERS_STORE: MemberStoreDefinition<MapLayer[]> = {
  initialState: DEFAULT_LAYERS,
  persistence: { key: 'map.layers', schema: z.array(z.enum(MAP_LAYERS)) },
};

export const SAVED_STOP_IDS_STORE: MemberStoreDefinition<string[]> = {
  initialState: [],
  persistence: { key: 'map.savedStopIds', schema: z.array(z.string()).max(MAX_SAVED_STOP_COUNT) },
};

export const NETWORK_STORE: MemberStoreDefinition<TransitNetwork | null> = {
  initialState: null,
  persistence: { key: 'map.network', schema: transitNetworkSchema },
};

/** The network version that the server last reported since the app started. */
export const SERVER_NETWORK_VERSION_STORE: MemberStoreDefinition<string | null> = {
  initialState: null,
};

/** The server time of the last snapshot. The snapshot itself is never stored. */
export const LIVE_UPDATE_TIME_STORE: MemberStoreDefinition<Date | null> = {
  initialState: null,
  persistence: { key: 'map.updatedAt', schema: storedDateSchema },
};

export const SERVER_CLOCK_STORE: MemberStoreDefinition<ServerClock | null> = { initialState: null };
