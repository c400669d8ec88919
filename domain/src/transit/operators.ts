import * as z from 'zod';

export const OPERATOR_IDS = ['marguerite', 'caltrain', 'bart', 'samtrans'] as const;
export const operatorIdSchema = z.enum(OPERATOR_IDS);
export type OperatorId = z.infer<typeof operatorIdSchema>;

export interface Operator {
  id: OperatorId;
  name: string;
  mode: 'bus' | 'train';
  /** The colour of a route whose feed gives none. */
  color: string;
  hasVehiclePositions: boolean;
  /** The credit that must appear, linked, next to the operator's data. */
  attribution: { text: string; url: string };
}

const ATTRIBUTION_511 = { text: 'Data provided by 511.org', url: 'https://511.org' };

export const OPERATORS: Record<OperatorId, Operator> = {
  marguerite: {
    id: 'marguerite',
    name: 'Marguerite',
    mode: 'bus',
    color: '#8C1515',
    hasVehiclePositions: true,
    attribution: {
      text: 'Data provided by Stanford Transportation',
      url: 'https://transportation.stanford.edu/marguerite',
    },
  },
  caltrain: {
    id: 'caltrain',
    name: 'Caltrain',
    mode: 'train',
    color: '#CE202F',
    hasVehiclePositions: true,
    attribution: ATTRIBUTION_511,
  },
  bart: {
    id: 'bart',
    name: 'BART',
    mode: 'train',
    color: '#0072B0',
    hasVehiclePositions: false,
    attribution: { text: 'Data provided by BART', url: 'https://www.bart.gov' },
  },
  samtrans: {
    id: 'samtrans',
    name: 'SamTrans',
    mode: 'bus',
    color: '#00529B',
    hasVehiclePositions: true,
    attribution: ATTRIBUTION_511,
  },
};
