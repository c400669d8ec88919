import { OPERATOR_IDS } from '../transit/operators';

export const MAP_LAYERS = [...OPERATOR_IDS, 'venues', 'events'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const DEFAULT_LAYERS: MapLayer[] = ['marguerite', 'caltrain', 'venues', 'events'];
