import type { Club } from '@quadhop/domain/clubs/club';

import { SAMPLE_CLUB_IDS } from '../sample-ids';

export const SAMPLE_CLUBS: Omit<Club, 'createdAt'>[] = [
  {
    id: SAMPLE_CLUB_IDS.jazzSociety,
    name: 'Jazz Society',
    description: 'A big band, four combos and a weekly jam. Listeners are as welcome as players.',
    verified: true,
    verificationRequest: null,
    adminIds: ['clubadmin', 'amara'],
  },
  {
    id: SAMPLE_CLUB_IDS.roboticsClub,
    name: 'Robotics Club',
    description: 'We build rovers, sumo bots and one taco-serving arm. No experience needed.',
    verified: true,
    verificationRequest: null,
    adminIds: ['clubadmin', 'host', 'wei'],
  },
  {
    id: SAMPLE_CLUB_IDS.filmCircle,
    name: 'Film Circle',
    description: 'One film a month, outdoors when the weather allows, and an argument afterwards.',
    verified: false,
    verificationRequest: null,
    adminIds: ['clubadmin', 'hana'],
  },
  {
    id: 'night-sky-society',
    name: 'Night Sky Society',
    description:
      'A registered student organization with four telescopes. We observe from the foothills on clear nights.',
    verified: false,
    verificationRequest: 'pending',
    adminIds: ['leilani', 'farid'],
  },
];
