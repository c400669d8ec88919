import { AppError } from '@quadhop/domain/errors/app-error';
import type { Post } from '@quadhop/domain/feed/post';

export function assertPostAuthor(post: Post, uid: string): void {
  if (post.authorId === uid) return;
  throw new AppError('notPostAuthor', `the caller is not the author of post ${post.id}`);
}
