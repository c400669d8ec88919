import type { Post } from '@quadhop/domain/feed/post';

import { SAMPLE_CLUB_IDS, SAMPLE_EVENT_IDS } from '../sample-ids';
import type { PostImageName } from './post-images';

export interface SamplePost extends Partial<Pick<Post, 'id' | 'clubId' | 'eventId' | 'status'>> {
  ageMinutes: number;
  authorId: string;
  text: string;
  image?: PostImageName;
}

export const SAMPLE_POST_IDS = {
  ticketResale: 'sample-ticket-resale',
  rumour: 'sample-rumour',
  hidden: 'sample-essay-service',
} as const;

export const SAMPLE_POSTS: SamplePost[] = [
  {
    ageMinutes: 12,
    authorId: 'wei',
    clubId: SAMPLE_CLUB_IDS.roboticsClub,
    eventId: SAMPLE_EVENT_IDS.inProgress,
    text: 'The arm just started on the mushroom tacos. The line is short right now.',
  },
  {
    ageMinutes: 26,
    authorId: 'amara',
    image: 'sunset',
    text: 'Still thinking about this sky on the walk back from lab.',
  },
  {
    ageMinutes: 40,
    authorId: 'hana',
    clubId: SAMPLE_CLUB_IDS.filmCircle,
    eventId: SAMPLE_EVENT_IDS.filmScreening,
    text: 'The votes are counted and it was close. Can anyone lend us a long extension cord?',
  },
  {
    ageMinutes: 75,
    authorId: 'farid',
    text: 'Whoever left a blue water bottle covered in national park stickers on the second floor of Green: it’s at the front desk.',
  },
  {
    ageMinutes: 130,
    authorId: 'clubadmin',
    clubId: SAMPLE_CLUB_IDS.jazzSociety,
    eventId: SAMPLE_EVENT_IDS.jazzConcert,
    text: 'The set list is final: two Mingus tunes, one premiere and far too many trombones. The last few spots are going.',
  },
  {
    ageMinutes: 190,
    authorId: 'leilani',
    clubId: 'night-sky-society',
    image: 'nightSky',
    text: 'Cleaned all four telescopes today. Come and see the rings for yourself this week.',
  },
  {
    ageMinutes: 260,
    authorId: 'member',
    text: 'Looking for two more people for an intramural volleyball team. We are enthusiastic and not very good.',
  },
  {
    ageMinutes: 330,
    authorId: 'carmen',
    eventId: SAMPLE_EVENT_IDS.full,
    text: 'We filled up in a day, thank you! If you can’t make it, please cancel your RSVP so that someone else can come.',
  },
  {
    ageMinutes: 410,
    authorId: 'ben',
    image: 'bicycle',
    text: 'Found my bike exactly where I left it, three days after reporting it missing. Sorry, everyone.',
  },
  {
    id: SAMPLE_POST_IDS.ticketResale,
    ageMinutes: 480,
    authorId: 'jonah',
    text: 'Selling passes to every sold-out event on campus, $40 each. Payment up front, no refunds.',
  },
  {
    ageMinutes: 600,
    authorId: 'host',
    clubId: SAMPLE_CLUB_IDS.roboticsClub,
    eventId: SAMPLE_EVENT_IDS.robotDemo,
    text: 'The bracket is set. Last year’s champion is back, now with a second wedge.',
  },
  {
    ageMinutes: 780,
    authorId: 'cohost',
    text: 'The practice rooms in Braun are nearly empty before nine. You didn’t hear it from me.',
  },
  {
    id: SAMPLE_POST_IDS.rumour,
    ageMinutes: 1100,
    authorId: 'ben',
    text: 'Heard that all midterms are cancelled next week. Can’t say who told me.',
  },
  {
    id: SAMPLE_POST_IDS.hidden,
    status: 'hidden',
    ageMinutes: 1400,
    authorId: 'jonah',
    text: 'Essays and problem sets written overnight. Any class, guaranteed grades.',
  },
  {
    ageMinutes: 1700,
    authorId: 'moderator',
    text: 'A reminder as the quarter gets busy: report anything here that looks like a scam. A moderator reads every report.',
  },
  {
    ageMinutes: 2300,
    authorId: 'amara',
    clubId: SAMPLE_CLUB_IDS.jazzSociety,
    text: 'We need a second bassist. Auditions are ten minutes and friendly, and we have an instrument to lend.',
  },
  {
    ageMinutes: 3000,
    authorId: 'wei',
    text: 'Giving away a desk lamp, a rice cooker and a mostly alive fern. First come, first served.',
  },
  {
    ageMinutes: 4100,
    authorId: 'hana',
    text: 'Is there a quieter place to study than the map room? Asking so that I can keep it secret.',
  },
];
