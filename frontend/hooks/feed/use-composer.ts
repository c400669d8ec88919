import type { Club } from '@quadhop/domain/clubs/club';
import { getErrorCode } from '@quadhop/domain/errors/app-error';
import { createPostContract } from '@quadhop/domain/feed/contracts';
import { hasPostContent, MAX_POST_LENGTH, type PostContent } from '@quadhop/domain/feed/post';

import { EMPTY_POST_DRAFT, POST_DRAFT_STORE, type PostDraft } from '../../stores/feed-draft-store';
import { useMyClubs } from '../clubs/use-clubs';
import { useAction, type Action } from '../use-action';
import { useIsOnline } from '../use-device';
import { useImageUpload, type ImageUpload } from '../use-image-upload';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';

export interface Composer {
  draft: PostDraft;
  /** The clubs that the member can post as. */
  clubs: Club[];
  /** The one of `clubs` that is chosen, or null to post under the member's own name. */
  club: Club | null;
  upload: ImageUpload;
  hasContent: boolean;
  canPublish: boolean;
  publication: Action<[]>;
  updateDraft(changes: Partial<PostDraft>): void;
  removeImage(): void;
  discardDraft(): void;
}

export function useComposer(): Composer {
  const { functions, system } = useServices();
  const isOnline = useIsOnline();
  const clubs = useMyClubs().data ?? [];
  const [draft, setDraft] = useMemberState(POST_DRAFT_STORE);
  const club = clubs.find(({ id }) => id === draft.clubId) ?? null;
  const content: PostContent = {
    text: draft.text,
    imageUrl: draft.image?.url ?? null,
    eventId: draft.eventId,
    clubId: club?.id ?? null,
  };

  function updateDraft(changes: Partial<PostDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  const upload = useImageUpload((image) => updateDraft({ image }));

  function removeImage(): void {
    upload.cancelUpload();
    upload.discardImage(draft.image);
    updateDraft({ image: null });
  }

  function discardDraft(): void {
    removeImage();
    setDraft(EMPTY_POST_DRAFT);
  }

  const publication = useAction(
    async () => {
      const postId = draft.postId ?? system.createId();
      updateDraft({ postId });
      await functions.call(createPostContract, { postId, ...content });
      setDraft(EMPTY_POST_DRAFT);
    },
    {
      onError(error) {
        if (getErrorCode(error) === 'postAlreadyPublished') updateDraft({ postId: null });
      },
    },
  );

  const hasContent = hasPostContent(content);
  return {
    draft,
    clubs,
    club,
    upload,
    hasContent,
    canPublish:
      isOnline && hasContent && draft.text.length <= MAX_POST_LENGTH && upload.pendingUri === null,
    publication,
    updateDraft,
    removeImage,
    discardDraft,
  };
}
