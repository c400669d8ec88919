import { createBothDirections, type SampleNetwork, type SampleStop } from './sample-network';
import type { Waypoint } from './streets';

const TRANSIT_CENTER: SampleStop = ['347609', 'Palo Alto Transit Center', 37.4439, -122.16605];
const QUARRY_ROAD: SampleStop = ['347016', 'El Camino Real & Quarry Rd', 37.44428, -122.16832];

const EL_CAMINO_STOPS: SampleStop[] = [
  TRANSIT_CENTER,
  QUARRY_ROAD,
  ['346040', 'El Camino Real & Cambridge Ave', 37.44825, -122.17381],
  ['346046', 'El Camino Real & Middle Ave', 37.4509, -122.17785],
  ['346048', 'El Camino Real & Oak Grove Ave', 37.45435, -122.1845],
  ['346042', 'El Camino Real & Encinal Ave', 37.45758, -122.1911],
  ['345012', 'El Camino Real & Almendral Ave', 37.4642, -122.20437],
  ['344900', 'El Camino Real & Dumbarton Ave', 37.4704, -122.2133],
  ['344087', 'El Camino Real & Main St', 37.4773, -122.22285],
  ['344085', 'El Camino Real & Jefferson Ave', 37.48345, -122.2314],
  ['344636', 'Redwood City Transit Center', 37.48582, -122.23207],
];
// prettier-ignore
const EL_CAMINO_PATH: Waypoint[] = [[37.4439, -122.16605], [37.4429, -122.1651], [37.4423, -122.1651], [37.4415, -122.1655], [37.4436, -122.1676], [37.4462, -122.1711], [37.4509, -122.17785], [37.45435, -122.1845], [37.4642, -122.20437], [37.4665, -122.208], [37.48345, -122.2314], [37.485, -122.2335], [37.48582, -122.23207]];

const UNIVERSITY_STOPS: SampleStop[] = [
  TRANSIT_CENTER,
  ['347030', 'Lytton Ave & Ramona St', 37.44628, -122.16325],
  ['347027', 'Lytton Ave & Cowper St', 37.44924, -122.1603],
  ['347064', 'University Ave & Middlefield Rd', 37.45059, -122.1569],
  ['347059', 'University Ave & Chaucer St', 37.4554, -122.1521],
  ['363074', 'University Ave & Woodland Ave', 37.45762, -122.142],
  ['363062', 'University Ave & Bell St', 37.46589, -122.1415],
  ['363005', 'Bay Rd & University Ave', 37.4716, -122.14025],
  ['346612', 'Newbridge St & Carlton Ave', 37.4735, -122.15641],
  ['346124', 'Onetta Harris Community Center', 37.47829, -122.16727],
];
// prettier-ignore
const UNIVERSITY_PATH: Waypoint[] = [[37.4439, -122.16605], [37.4429, -122.1651], [37.4423, -122.1651], [37.4434, -122.1639], [37.4443, -122.1652], [37.4503, -122.1593], [37.4495, -122.158], [37.4556, -122.1518], [37.4556, -122.1464], [37.4575, -122.1422], [37.46, -122.1408], [37.4626, -122.1417], [37.468, -122.1414], [37.4717, -122.1396], [37.4707, -122.148], [37.475, -122.1612], [37.475, -122.1649], [37.476, -122.165], [37.4773, -122.1675], [37.47829, -122.16727]];

export const SAMTRANS_NETWORK: SampleNetwork = {
  metersPerSecond: 8,
  dwellSeconds: 30,
  hasPlatforms: false,
  // SamTrans publishes no route colours.
  routes: [
    { id: 'ECR', shortName: 'ECR', longName: 'El Camino Real', color: '' },
    { id: '281', shortName: '281', longName: 'Onetta Harris Center – Palo Alto', color: '' },
  ],
  lines: [
    ...createBothDirections(
      {
        routeId: 'ECR',
        headsign: 'Redwood City',
        stops: EL_CAMINO_STOPS,
        path: EL_CAMINO_PATH,
        headwayMinutes: 15,
        offsetMinutes: 4,
      },
      'Palo Alto Transit Center',
    ),
    ...createBothDirections(
      {
        routeId: '281',
        headsign: 'Onetta Harris Center',
        stops: UNIVERSITY_STOPS,
        path: UNIVERSITY_PATH,
        headwayMinutes: 20,
        offsetMinutes: 9,
      },
      'Palo Alto Transit Center',
    ),
  ],
};
