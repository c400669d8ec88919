/** Sample events that other sample data and tests refer to. */
export const SAMPLE_EVENT_IDS = {
  /** In progress. `host` and `cohost` run it, and some of its passes are used. */
  inProgress: 'sample-free-tacos',
  /** Nearly full, with a flyer and a song. `member` holds a pass. */
  jazzConcert: 'sample-jazz-under-the-oaks',
  robotDemo: 'sample-robot-sumo',
  filmScreening: 'sample-lawn-movie',
  full: 'sample-dumpling-workshop',
} as const;

export const SAMPLE_CLUB_IDS = {
  jazzSociety: 'jazz-society',
  roboticsClub: 'robotics-club',
  filmCircle: 'film-circle',
} as const;
