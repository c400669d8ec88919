import { createPostContract, deletePostContract } from '@quadhop/domain/feed/contracts';

import { defineMemberCallable } from '../platform/callable';
import { defineScheduledJob } from '../platform/scheduled';
import { computeTrending as runComputeTrending } from './compute-trending';
import { createPost as handleCreatePost } from './create-post';
import { deletePost as handleDeletePost } from './delete-post';

export const createPost = defineMemberCallable(createPostContract, handleCreatePost);
export const deletePost = defineMemberCallable(deletePostContract, handleDeletePost);
export const computeTrending = defineScheduledJob(
  { schedule: 'every 15 minutes' },
  runComputeTrending,
);
