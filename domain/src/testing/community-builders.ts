import type { Club } from '../clubs/club';
import type { Post } from '../feed/post';
import type { Report } from '../moderation/report';
import { TEST_NOW } from './builders';

/** Builds a verified club whose only admin is `clubadmin`. */
export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: 'club-1',
    name: 'Jazz Society',
    description: '',
    verified: true,
    verificationRequest: null,
    adminIds: ['clubadmin'],
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    authorId: 'author',
    clubId: null,
    text: 'The fountain is running again.',
    imageUrl: null,
    eventId: null,
    status: 'visible',
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    targetType: 'post',
    targetId: 'post-1',
    reporterId: 'reporter',
    reason: 'spam',
    details: '',
    status: 'open',
    createdAt: TEST_NOW,
    ...overrides,
  };
}
