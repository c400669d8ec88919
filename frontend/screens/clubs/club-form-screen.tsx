import {
  clubDetailsSchema,
  MAX_CLUB_DESCRIPTION_LENGTH,
  MAX_CLUB_NAME_LENGTH,
  type Club,
} from '@quadhop/domain/clubs/club';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { FieldError } from '../../components/ui/field-error';
import { ScrollScreen } from '../../components/ui/screen';
import { TextField } from '../../components/ui/text-field';
import { useSaveClub } from '../../hooks/clubs/use-club-actions';
import { useClub } from '../../hooks/use-directory';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useOverlays } from '../../hooks/use-overlays';
import type { RootScreenProps } from '../../navigation/routes';

function getRenameWarning(club: Club | null | undefined, name: string): string | null {
  if (!club || club.name === name.trim()) return null;
  if (club.verified) return 'A new name removes the badge until a moderator verifies it again.';
  return club.verificationRequest === 'pending'
    ? 'A new name cancels your request for verification.'
    : null;
}

/** It edits `params.clubId`, which the detail screen below it has loaded, or creates a group. */
export function ClubFormScreen({ navigation, route }: RootScreenProps<'ClubForm'>): ReactElement {
  const isNew = route.params.clubId === undefined;
  const club = useClub(route.params.clubId ?? null).data;
  const [initialDetails] = useState({
    name: club?.name ?? '',
    description: club?.description ?? '',
  });
  const [name, setName] = useState(initialDetails.name);
  const [description, setDescription] = useState(initialDetails.description);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useSaveClub(route.params.clubId);
  const { showToast } = useOverlays();
  const markSaved = useDiscardGuard(
    name !== initialDetails.name || description !== initialDetails.description,
  );

  const result = clubDetailsSchema.safeParse({ name, description });
  const renameWarning = getRenameWarning(club, name);

  function getFieldError(field: string): string | undefined {
    if (!isSubmitted) return undefined;
    return result.error?.issues.find(({ path }) => path[0] === field)?.message;
  }

  async function saveClub(): Promise<void> {
    setIsSubmitted(true);
    if (!result.success || !(await save.run(result.data))) return;
    showToast(isNew ? 'Group created' : 'Changes saved');
    markSaved();
    if (navigation.isFocused()) navigation.popTo('ClubDetail', { clubId: save.clubId });
  }

  const footer = (
    <>
      <FieldError message={save.errorMessage} />
      <Button
        label={isNew ? 'Create group' : 'Save'}
        isPending={save.isPending}
        onPress={() => void saveClub()}
      />
    </>
  );

  return (
    <ScrollScreen title={isNew ? 'New group' : 'Edit details'} exit="close" footer={footer}>
      {isNew && (
        <AppText color="textSecondary">
          You’ll be its first admin. Until a moderator verifies it as a club, its posts also name
          their author.
        </AppText>
      )}
      <TextField
        label="Name"
        placeholder="Such as Chess Circle"
        autoFocus={isNew}
        autoCapitalize="words"
        maxLength={MAX_CLUB_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        error={getFieldError('name')}
      />
      {renameWarning !== null && <Banner icon="alert-circle-outline" message={renameWarning} />}
      <TextField
        label="About (optional)"
        placeholder="What you do, and who can join"
        multiline
        maxLength={MAX_CLUB_DESCRIPTION_LENGTH}
        value={description}
        onChangeText={setDescription}
        error={getFieldError('description')}
        style={styles.description}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 120 } });
