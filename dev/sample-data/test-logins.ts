import type { Role } from '@quadhop/domain/accounts/user';

export interface SampleMember {
  uid: string;
  email: string;
  displayName: string;
  role: Role;
  isModerator: boolean;
}

export interface TestLogin extends SampleMember {
  description: string;
}

export function createSampleMember(uid: string, displayName: string, role: Role): SampleMember {
  return { uid, email: `${uid}@stanford.edu`, displayName, role, isModerator: false };
}

/** Each signs in like any member, with the code that arrives in the dev server's inbox. */
export const TEST_LOGINS = {
  member: {
    ...createSampleMember('member', 'Maya Okafor', 'student'),
    description: 'has passes for upcoming events',
  },
  host: {
    ...createSampleMember('host', 'Daniel Reyes', 'student'),
    description: 'hosts an event that is on now',
  },
  cohost: {
    ...createSampleMember('cohost', 'Priya Raman', 'student'),
    description: 'co-hosts that event',
  },
  clubadmin: {
    ...createSampleMember('clubadmin', 'Theo Lindqvist', 'student'),
    description: 'posts as a verified club',
  },
  moderator: {
    ...createSampleMember('moderator', 'Grace Whitfield', 'staff'),
    isModerator: true,
    description: 'reviews reports and clubs',
  },
} satisfies Record<string, TestLogin>;
