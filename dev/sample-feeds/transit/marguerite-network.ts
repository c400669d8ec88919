import { createBothDirections, type SampleNetwork, type SampleStop } from './sample-network';
import { reversePath, STREETS, type Waypoint } from './streets';

const TRANSIT_CENTER: SampleStop = [
  'transit-center',
  'Palo Alto Transit Center',
  37.44309,
  -122.16442,
];
const OVAL: SampleStop = ['oval', 'The Oval', 37.42923, -122.169];
const SHOPPING_CENTER: SampleStop = [
  'shopping-center',
  'Stanford Shopping Center',
  37.44207,
  -122.16949,
];
const MEDICAL_CENTER: SampleStop = ['medical-center', 'Medical Center', 37.43365, -122.1739];

const QUARRY_STOPS: SampleStop[] = [
  SHOPPING_CENTER,
  ['stanford-barn', 'Quarry Rd at Stanford Barn', 37.43759, -122.17205],
  MEDICAL_CENTER,
];
const SOUTH_CAMPUS_STOPS: SampleStop[] = [
  ['lomita', 'Santa Teresa St at Lomita Dr', 37.4253, -122.17335],
  ['tresidder', 'Tresidder Union', 37.42367, -122.17058],
  ['mayfield', 'Campus Dr at Mayfield Ave', 37.42152, -122.1682],
  ['vaden', 'Vaden Health Center', 37.4225, -122.1637],
  ['escondido', 'Campus Dr at Escondido Rd', 37.42415, -122.1605],
];

const LOOP_STOPS: SampleStop[] = [
  TRANSIT_CENTER,
  ...QUARRY_STOPS,
  ['y2e2', 'Via Ortega at Y2E2', 37.42886, -122.17597],
  ...SOUTH_CAMPUS_STOPS,
  ['business-school', 'Graduate School of Business', 37.42753, -122.16278],
  ['memorial-way', 'Galvez St at Memorial Way', 37.4294, -122.16488],
  ['visitor-center', 'Visitor Center', 37.43173, -122.16408],
  ['town-and-country', 'Town & Country Village', 37.43772, -122.1605],
  TRANSIT_CENTER,
];
const LOOP_PATH: Waypoint[] = [
  ...STREETS.universityCircle,
  ...STREETS.elCaminoToQuarry,
  ...STREETS.quarryRoad,
  ...STREETS.viaOrtega,
  ...STREETS.panamaStreet,
  ...STREETS.lomitaAndMayfield,
  ...STREETS.campusDriveEast,
  ...STREETS.serraStreet,
  ...STREETS.galvezStreet,
  ...reversePath(STREETS.elCaminoToGalvez),
  ...reversePath(STREETS.universityCircle),
];

const PALM_DRIVE_PATH = [...STREETS.universityCircle, ...STREETS.palmDrive];
const OVAL_STOP_WAYPOINT_INDEX = 5;

const SHOPPING_STOPS: SampleStop[] = [
  ...QUARRY_STOPS,
  ['li-ka-shing', 'Li Ka Shing Center', 37.43065, -122.1763],
  ['stock-farm', 'Campus Dr at Stock Farm Rd', 37.43, -122.1803],
  ['roble-field', 'Roble Field', 37.42603, -122.1768],
  ...SOUTH_CAMPUS_STOPS,
  ['hulme', 'Olmsted Rd at Hulme Ct', 37.42885, -122.15515],
  ['yale', 'Olmsted Rd at Yale St', 37.42644, -122.15085],
  ['california-ave', 'El Camino Real at California Ave', 37.4251, -122.1459],
  ['page-mill', 'El Camino Real at Page Mill Rd', 37.423, -122.1419],
  ['san-antonio', 'San Antonio Shopping Center', 37.4022, -122.1129],
];
// prettier-ignore
const EL_CAMINO_TO_SAN_ANTONIO: Waypoint[] = [[37.4254, -122.1466], [37.4159, -122.1285], [37.4144, -122.1265], [37.4058, -122.1196], [37.4023, -122.1154], [37.4012, -122.1136], [37.4022, -122.1129]];
const SHOPPING_PATH: Waypoint[] = [
  [37.44207, -122.16949],
  ...STREETS.quarryRoad.slice(1),
  ...STREETS.campusDriveWest,
  ...STREETS.santaTeresaStreet,
  ...STREETS.lomitaAndMayfield,
  ...STREETS.campusDriveEast,
  ...STREETS.olmstedRoad,
  ...STREETS.stanfordAvenue,
  ...EL_CAMINO_TO_SAN_ANTONIO,
];

export const MARGUERITE_NETWORK: SampleNetwork = {
  metersPerSecond: 6,
  dwellSeconds: 20,
  hasPlatforms: false,
  routes: [
    { id: '1', shortName: 'X', longName: 'Line X', color: 'B3362C' },
    { id: '2', shortName: 'Y', longName: 'Line Y', color: 'D9730D' },
    { id: '3', shortName: 'P', longName: 'Palm Drive Express', color: '2F5296' },
    { id: '4', shortName: 'SE', longName: 'Shopping Express', color: '17784A' },
  ],
  lines: [
    {
      routeId: '1',
      headsign: 'Counter-clockwise loop',
      directionId: 0,
      stops: LOOP_STOPS,
      path: LOOP_PATH,
      headwayMinutes: 10,
      offsetMinutes: 2,
    },
    {
      routeId: '2',
      headsign: 'Clockwise loop',
      directionId: 0,
      stops: LOOP_STOPS.toReversed(),
      path: reversePath(LOOP_PATH),
      headwayMinutes: 12,
      offsetMinutes: 5,
    },
    {
      routeId: '3',
      headsign: 'The Oval',
      directionId: 0,
      stops: [TRANSIT_CENTER, OVAL],
      path: [...PALM_DRIVE_PATH, ...STREETS.oval.slice(0, OVAL_STOP_WAYPOINT_INDEX + 1)],
      headwayMinutes: 10,
      offsetMinutes: 0,
    },
    {
      routeId: '3',
      headsign: 'Palo Alto Transit Center',
      directionId: 1,
      stops: [OVAL, TRANSIT_CENTER],
      path: [...STREETS.oval.slice(OVAL_STOP_WAYPOINT_INDEX), ...reversePath(PALM_DRIVE_PATH)],
      headwayMinutes: 10,
      offsetMinutes: 7,
    },
    ...createBothDirections(
      {
        routeId: '4',
        headsign: 'San Antonio Shopping Center',
        stops: SHOPPING_STOPS,
        path: SHOPPING_PATH,
        headwayMinutes: 30,
        offsetMinutes: 8,
      },
      'Stanford Shopping Center',
    ),
  ],
};
