import { MAX_POST_LENGTH } from '@quadhop/domain/feed/post';
import { formatCount } from '@quadhop/domain/format-count';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComposerCard } from '../../components/feed/composer-card';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Chip, ChipRow } from '../../components/ui/chip';
import { FieldError } from '../../components/ui/field-error';
import { IconButton } from '../../components/ui/icon-button';
import { ScrollScreen } from '../../components/ui/screen';
import { useComposer, type Composer } from '../../hooks/feed/use-composer';
import { useIsOnline } from '../../hooks/use-device';
import { useOverlays } from '../../hooks/use-overlays';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

function AuthorChips({ composer }: { composer: Composer }): ReactElement {
  const { clubs, club, updateDraft } = composer;
  return (
    <View role="radiogroup" aria-label="Post as">
      <AppText variant="caption">Post as</AppText>
      <ChipRow isInset>
        <Chip
          role="radio"
          label="Myself"
          icon="person-outline"
          isSelected={club === null}
          onPress={() => updateDraft({ clubId: null })}
        />
        {clubs.map(({ id, name, verified }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            icon={verified ? 'checkmark-circle' : 'people-outline'}
            isSelected={club?.id === id}
            onPress={() => updateDraft({ clubId: id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function ComposerScreen({ navigation }: RootScreenProps<'Composer'>): ReactElement {
  const composer = useComposer();
  const isOnline = useIsOnline();
  const { requestConfirmation, showToast } = useOverlays();
  const { draft, upload, publication } = composer;
  const excessLength = draft.text.length - MAX_POST_LENGTH;

  async function publishPost(): Promise<void> {
    if (!(await publication.run())) return;
    showToast('Posted');
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its text, photo and linked event are removed. To keep it for later, just close it.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    composer.discardDraft();
    navigation.goBack();
  }

  const footer = (
    <>
      <FieldError
        message={
          excessLength > 0
            ? `Remove ${formatCount(excessLength, 'character')} to post.`
            : publication.errorMessage
        }
      />
      <View style={styles.toolbar}>
        <IconButton
          label="Add photo"
          icon="image-outline"
          isDisabled={!isOnline || draft.image !== null || upload.pendingUri !== null}
          onPress={upload.pickImage}
        />
        <IconButton
          label="Link an event"
          icon="calendar-outline"
          onPress={() => navigation.navigate('LinkEvent')}
        />
        <AppText
          variant="caption"
          color={excessLength > 0 ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {`${draft.text.length}/${MAX_POST_LENGTH}`}
        </AppText>
        <Button
          label="Post"
          isDisabled={!composer.canPublish}
          isPending={publication.isPending}
          onPress={() => void publishPost()}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen
      title="New post"
      exit="close"
      action={
        composer.hasContent && (
          <IconButton
            label="Discard draft"
            icon="trash-outline"
            onPress={() => void confirmDiscard()}
          />
        )
      }
      footer={footer}
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline"
          detail="Your draft is saved. Reconnect to post."
        />
      )}
      {composer.clubs.length > 0 && <AuthorChips composer={composer} />}
      <ComposerCard composer={composer} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  counter: { flexGrow: 1, textAlign: 'right', marginRight: SPACING.xs },
});
