import { getByline, UNKNOWN_MEMBER_NAME } from '@quadhop/domain/feed/byline';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Composer } from '../../hooks/feed/use-composer';
import { useEvent } from '../../hooks/use-event';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { Card } from '../ui/card';
import { FieldError } from '../ui/field-error';
import { IconButton } from '../ui/icon-button';
import { BareInput } from '../ui/text-field';
import { ComposerImage } from './composer-image';
import { LinkedEvent } from './linked-event';
import { PostByline } from './post-byline';

function ComposerEvent({ eventId, onRemove }: { eventId: string; onRemove(): void }): ReactElement {
  return (
    <View style={styles.eventRow}>
      <View style={styles.event}>
        <LinkedEvent event={useEvent(eventId).data} now={useNow()} />
      </View>
      <IconButton label="Remove linked event" icon="close" variant="plain" onPress={onRemove} />
    </View>
  );
}

/** The draft, laid out as the post that it will become. */
export function ComposerCard({ composer }: { composer: Composer }): ReactElement {
  const { displayName } = useMember();
  const { draft, club, upload, updateDraft } = composer;
  const imageUri = upload.pendingUri ?? draft.image?.url;
  const hasAttachment = imageUri !== undefined || draft.eventId !== null;
  return (
    <Card style={styles.card}>
      <PostByline
        byline={getByline(displayName ?? UNKNOWN_MEMBER_NAME, club)}
        detail="Visible to all members"
      />
      <BareInput
        label="Post text"
        placeholder="What’s happening on campus?"
        multiline
        autoFocus
        editable={!composer.publication.isPending}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        style={hasAttachment ? styles.shortInput : styles.tallInput}
      />
      {imageUri !== undefined && (
        <ComposerImage uri={imageUri} upload={upload} onRemove={composer.removeImage} />
      )}
      <FieldError message={upload.errorMessage} />
      {draft.eventId !== null && (
        <ComposerEvent eventId={draft.eventId} onRemove={() => updateDraft({ eventId: null })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  shortInput: { minHeight: MIN_TOUCH_SIZE },
  tallInput: { minHeight: 160 },
  eventRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  event: { flex: 1 },
});
