import {
  addClubAdminContract,
  removeClubAdminContract,
  requestClubVerificationContract,
  saveClubContract,
} from '@quadhop/domain/clubs/contracts';

import { defineMemberCallable } from '../platform/callable';
import {
  addClubAdmin as handleAddClubAdmin,
  removeClubAdmin as handleRemoveClubAdmin,
} from './club-admins';
import { requestClubVerification as handleRequestClubVerification } from './request-club-verification';
import { saveClub as handleSaveClub } from './save-club';

export const saveClub = defineMemberCallable(saveClubContract, handleSaveClub);
export const addClubAdmin = defineMemberCallable(addClubAdminContract, handleAddClubAdmin);
export const removeClubAdmin = defineMemberCallable(removeClubAdminContract, handleRemoveClubAdmin);
export const requestClubVerification = defineMemberCallable(
  requestClubVerificationContract,
  handleRequestClubVerification,
);
