import { createBothDirections, type SampleNetwork, type SampleStop } from './sample-network';
import type { Waypoint } from './streets';

/** Stations, and between them the bends of the track. */
type Track = (SampleStop | Waypoint)[];

function getStations(track: Track): SampleStop[] {
  return track.filter((point) => point.length === 4);
}

function getPath(track: Track): Waypoint[] {
  return track.map((point) => (point.length === 4 ? [point[2], point[3]] : point));
}

const CALTRAIN_TRACK: Track = [
  ['sj_diridon', 'San Jose Diridon', 37.32969, -121.90321],
  [37.3405, -121.9105],
  ['santa_clara', 'Santa Clara', 37.35338, -121.93646],
  [37.369, -121.973],
  ['lawrence', 'Lawrence', 37.3707, -121.9969],
  [37.374, -122.017],
  ['sunnyvale', 'Sunnyvale', 37.37893, -122.0315],
  ['mountain_view', 'Mountain View', 37.39507, -122.07722],
  ['san_antonio', 'San Antonio', 37.40724, -122.10712],
  ['california_ave', 'California Avenue', 37.42883, -122.14113],
  ['palo_alto', 'Palo Alto', 37.44322, -122.16429],
  ['menlo_park', 'Menlo Park', 37.4548, -122.18245],
  ['redwood_city', 'Redwood City', 37.48586, -122.2315],
  ['san_carlos', 'San Carlos', 37.50803, -122.2602],
  ['hillsdale', 'Hillsdale', 37.54239, -122.30161],
  ['san_mateo', 'San Mateo', 37.56824, -122.3239],
  ['burlingame', 'Burlingame', 37.57985, -122.34418],
  ['place_MLBR', 'Millbrae', 37.5999, -122.38675],
  ['san_bruno', 'San Bruno', 37.63046, -122.41171],
  [37.648, -122.411],
  ['south_sf', 'South San Francisco', 37.65594, -122.40498],
  [37.673, -122.39],
  [37.695, -122.402],
  ['bayshore', 'Bayshore', 37.70766, -122.40166],
  ['22nd_street', '22nd Street', 37.75697, -122.39249],
  [37.765, -122.393],
  [37.772, -122.4],
  ['san_francisco', 'San Francisco', 37.7764, -122.39491],
];
const EXPRESS_STATION_IDS = [
  'sj_diridon',
  'sunnyvale',
  'mountain_view',
  'palo_alto',
  'redwood_city',
  'hillsdale',
  'place_MLBR',
  'san_francisco',
];
const CALTRAIN_LINE = {
  headsign: 'San Francisco',
  stops: getStations(CALTRAIN_TRACK),
  path: getPath(CALTRAIN_TRACK),
};
const EXPRESS_STATIONS = CALTRAIN_LINE.stops.filter(([id]) => EXPRESS_STATION_IDS.includes(id));

export const CALTRAIN_NETWORK: SampleNetwork = {
  metersPerSecond: 24,
  dwellSeconds: 60,
  hasPlatforms: true,
  routes: [
    { id: 'Local', shortName: 'Local', longName: '', color: '6B7479' },
    { id: 'Express', shortName: 'Express', longName: '', color: 'CE202F' },
  ],
  lines: [
    ...createBothDirections(
      { ...CALTRAIN_LINE, routeId: 'Local', headwayMinutes: 20, offsetMinutes: 3 },
      'San Jose Diridon',
    ),
    ...createBothDirections(
      {
        ...CALTRAIN_LINE,
        routeId: 'Express',
        stops: EXPRESS_STATIONS,
        headwayMinutes: 60,
        offsetMinutes: 17,
      },
      'San Jose Diridon',
    ),
  ],
};

const BART_TRACK: Track = [
  ['MLBR', 'Millbrae', 37.60024, -122.38676],
  [37.613, -122.4],
  ['SFIA', 'San Francisco International Airport', 37.61609, -122.39205],
  [37.617, -122.403],
  ['SBRN', 'San Bruno', 37.63775, -122.41629],
  ['SSAN', 'South San Francisco', 37.6645, -122.44419],
  ['COLM', 'Colma', 37.68469, -122.46612],
  ['DALY', 'Daly City', 37.70623, -122.46885],
  [37.712, -122.453],
  ['BALB', 'Balboa Park', 37.72175, -122.44743],
  ['GLEN', 'Glen Park', 37.73321, -122.4335],
  [37.742, -122.422],
  ['24TH', '24th Street / Mission', 37.75243, -122.41845],
  ['16TH', '16th Street / Mission', 37.76518, -122.41968],
  [37.774, -122.42],
  ['CIVC', 'Civic Center / UN Plaza', 37.77938, -122.4138],
  ['POWL', 'Powell Street', 37.78458, -122.4073],
  ['MONT', 'Montgomery Street', 37.78914, -122.40156],
  ['EMBR', 'Embarcadero', 37.79274, -122.39702],
  [37.803, -122.374],
  [37.81, -122.331],
  ['WOAK', 'West Oakland', 37.80486, -122.29519],
  [37.799, -122.276],
  ['12TH', '12th Street / Oakland City Center', 37.80346, -122.2716],
  ['MCAR', 'MacArthur', 37.82879, -122.26698],
  ['DBRK', 'Downtown Berkeley', 37.87012, -122.26808],
  ['NBRK', 'North Berkeley', 37.87403, -122.28351],
  ['PLZA', 'El Cerrito Plaza', 37.90263, -122.2989],
  ['DELN', 'El Cerrito del Norte', 37.9252, -122.31687],
  ['RICH', 'Richmond', 37.93679, -122.353],
];

export const BART_NETWORK: SampleNetwork = {
  metersPerSecond: 19,
  dwellSeconds: 30,
  hasPlatforms: true,
  routes: [{ id: '8', shortName: 'Red', longName: 'Millbrae – Richmond', color: 'FF0000' }],
  lines: createBothDirections(
    {
      routeId: '8',
      headsign: 'Richmond',
      stops: getStations(BART_TRACK),
      path: getPath(BART_TRACK),
      headwayMinutes: 15,
      offsetMinutes: 11,
    },
    'Millbrae',
  ),
};
