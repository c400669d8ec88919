/** The calendar repeats after this many days, and lists this many days ahead. */
export const CYCLE_DAY_COUNT = 10;

/** An invented event of the university calendar. */
export interface UniversityListing {
  title: string;
  type: string;
  /** The day of the cycle on which it takes place. Without one, it takes place every day. */
  cycleDay?: number;
  /** Campus hours, such as 16.5 for 4:30 PM. None means all day; one means an unknown end. */
  hours: [] | [start: number] | [start: number, end: number];
  /** Null means online only. */
  location: string | null;
  room?: string;
  geo?: [lat: number, lng: number];
  description: string;
}

/** The community calendar lists this event too, and the import shows it once. */
export const SHARED_LISTING = {
  title: 'Who Owns the Water? A Century of California Aquifers',
  type: 'Lecture/Presentation/Talk',
  cycleDay: 4,
  hours: [17, 18.5],
  location: 'Encina Hall',
  room: 'Bechtel Conference Center',
  geo: [37.4273, -122.1646],
  description:
    'A hydrologist, a rancher and a water lawyer trace one well in the Central Valley from 1920 to today. A reception follows in the lobby.',
} satisfies UniversityListing;

const EXHIBITIONS: UniversityListing[] = [
  {
    title: 'Salt & Silver: Early Photographs of the Pacific Coast',
    type: 'Exhibition',
    hours: [],
    location: 'Cantor Arts Center',
    room: 'Upper Gallery',
    geo: [37.433, -122.1705],
    description:
      'Sixty prints made between 1855 and 1900, many never shown before.\n\nAdmission is free. Check the museum’s hours before you visit.',
  },
  {
    title: 'Wrong Turns: Five Centuries of Mistaken Maps',
    type: 'Exhibition',
    hours: [],
    location: 'David Rumsey Map Center at Green Library',
    description:
      'California as an island, mountains that never were, and the people who went looking for them.',
  },
  {
    title: 'First-Year MFA Works in Progress',
    type: 'Exhibition',
    hours: [],
    location: 'McMurtry Building',
    room: 'Coulter Art Gallery',
    geo: [37.4325, -122.1718],
    description: 'Painting, video and a room-sized loom by five first-year graduate artists.',
  },
];

const TALKS: UniversityListing[] = [
  SHARED_LISTING,
  {
    title:
      'Physics Colloquium: Listening for Dark Matter with Superconducting Circuits Cooled to a Hundredth of a Degree Above Absolute Zero',
    type: 'Class/Seminar',
    cycleDay: 0,
    hours: [15.5, 17],
    location: 'Hewlett Teaching Center',
    room: '201',
    geo: [37.429, -122.1728],
    description:
      'If dark matter is a wave, a good enough radio could tune in to it. This talk explains how to build one. No physics beyond the introductory sequence is assumed.',
  },
  {
    title: 'How Octopuses Taste with Their Arms',
    type: 'Lecture/Presentation/Talk',
    cycleDay: 1,
    hours: [12, 13],
    location: 'Clark Center',
    room: 'Auditorium',
    geo: [37.4315, -122.1746],
    description:
      'New work on the receptors in each sucker, and what they say about the evolution of the senses.\n\nJoin remotely at https://example.zoom.us/j/5550100 with passcode: 271828',
  },
  {
    title: 'Founders on Failure: Three Companies That Didn’t Make It',
    type: 'Lecture/Presentation/Talk',
    cycleDay: 2,
    hours: [18, 19.5],
    location: 'CEMEX Auditorium',
    // Real calendars geocode some campus halls to another continent.
    geo: [22.77, 75.94],
    description: 'Three alumni open their old pitch decks and say what they would do differently.',
  },
  {
    title: 'Poetry Reading &amp; Conversation: New Voices in Translation',
    type: 'Lecture/Presentation/Talk',
    cycleDay: 6,
    hours: [19],
    location: 'Stanford Humanities Center',
    room: 'Levinthal Hall',
    geo: [37.4247, -122.1721],
    description: 'Poems in Korean, Yoruba and Portuguese, each read first in the original.',
  },
  {
    title: 'PhD Defense: Teaching Robots to Fold Laundry',
    type: 'PhD Defense',
    cycleDay: 8,
    hours: [10, 12],
    location: 'Gates Computer Science Building',
    room: '403',
    geo: [37.43, -122.1733],
    description: 'The first hour is open to the public and includes a live demonstration.',
  },
  {
    title: 'CANCELED: The Economics of Wildfire Insurance',
    type: 'Class/Seminar',
    cycleDay: 7,
    hours: [12, 13.25],
    location: 'Y2E2 Building',
    room: '299',
    description: 'This seminar will be offered again next quarter.',
  },
  {
    title: 'Applying for Summer Research Grants',
    type: 'Workshop',
    cycleDay: 3,
    hours: [12, 13],
    location: null,
    description: 'An online information session.',
  },
];

const ACTIVITIES: UniversityListing[] = [
  {
    title: 'Guided Walk: Rodin in Bronze',
    type: 'Tour',
    cycleDay: 0,
    hours: [11.5],
    location: 'Meet at the Rodin Sculpture Garden',
    description: 'A docent leads the way from the Gates of Hell to the Main Quad. Rain or shine.',
  },
  {
    title: 'Noon Concert: Student String Quartets',
    type: 'Performance',
    cycleDay: 2,
    hours: [12.5, 13.5],
    location: 'Braun Music Center',
    room: 'Campbell Recital Hall',
    geo: [37.4238, -122.1693],
    description: 'Haydn, Shostakovich and a first performance of a student work.',
  },
  {
    title: 'Sunset Yoga on the Lawn',
    type: 'Fitness/Recreational Sport',
    cycleDay: 3,
    hours: [17, 18],
    location: 'The Oval',
    description: 'An hour of slow flow for every level. Bring a mat or a towel.',
  },
  {
    title: 'Zotero in an Hour',
    type: 'Workshop',
    cycleDay: 4,
    hours: [14, 15],
    location: 'Green Library',
    room: '123',
    geo: [37.4267, -122.1671],
    description: 'Collect sources, cite as you write and never format a bibliography again.',
  },
  {
    title: 'Organ Recital by Candlelight',
    type: 'Performance',
    cycleDay: 5,
    hours: [20, 21],
    location: 'Memorial Church',
    geo: [37.4269, -122.1705],
    description: 'Bach and Florence Price on two of the church’s organs. Doors open at 7:30.',
  },
  {
    title: 'International Student Mixer',
    type: 'Social Event/Reception',
    cycleDay: 5,
    hours: [17.5, 19.5],
    location: 'Bechtel International Center',
    geo: [37.4232, -122.1723],
    description: 'Meet students from ninety countries. Partners and children are welcome.',
  },
  {
    title: 'Volunteer Morning at the Educational Farm',
    type: 'Other',
    cycleDay: 7,
    hours: [9, 12],
    location: 'Educational Farm, by the red barn',
    description: 'Weed, plant and take home what is ripe. Closed-toe shoes are required.',
  },
  {
    title: 'Film Screening: The Last Lighthouse Keepers',
    type: 'Film/Screening',
    cycleDay: 8,
    hours: [19, 21],
    location: 'McMurtry Building',
    room: 'Oshman Hall',
    geo: [37.4325, -122.1718],
    description: 'A documentary by two graduate students, followed by questions.',
  },
  {
    title: 'Symphony Orchestra: Dvořák and Márquez',
    type: 'Performance',
    cycleDay: 9,
    hours: [19.5, 21.5],
    location: 'Bing Concert Hall',
    geo: [37.432, -122.1661],
    description: 'The Eighth Symphony and Danzón No. 2. Students enter free with their ID.',
  },
  {
    title: 'Dinner with a Diplomat',
    type: 'Meeting',
    cycleDay: 9,
    hours: [18],
    location: 'RSVP for location',
    description: 'Twelve seats, one former ambassador, and no slides.',
  },
];

export const UNIVERSITY_LISTINGS = [...EXHIBITIONS, ...TALKS, ...ACTIVITIES];
