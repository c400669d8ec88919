import type { ErrorMessages } from '../errors/error-details';
import { MAX_CLUB_ADMIN_COUNT } from './club';

export const CLUB_ERROR_MESSAGES = {
  clubNotFound: 'This group is no longer available.',
  notClubAdmin: 'Only the group’s admins can do that.',
  clubAdminNotFound: 'No member has that address. Ask them to join Quadhop first.',
  tooManyClubAdmins: `A group can have at most ${MAX_CLUB_ADMIN_COUNT} admins.`,
} satisfies ErrorMessages;
