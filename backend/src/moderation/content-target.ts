import { AppError } from '@quadhop/domain/errors/app-error';
import type { ContentTarget } from '@quadhop/domain/moderation/report';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getTargetReference(db: Firestore, target: ContentTarget): DocumentReference {
  return db.collection(target.targetType === 'post' ? 'posts' : 'events').doc(target.targetId);
}

export function createTargetNotFoundError({ targetType, targetId }: ContentTarget): AppError {
  return new AppError(
    targetType === 'post' ? 'postNotFound' : 'eventNotFound',
    `${targetType} ${targetId} does not exist or is not visible`,
  );
}
