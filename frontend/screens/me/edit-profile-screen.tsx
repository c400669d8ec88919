import { displayNameSchema, ROLE_LABELS } from '@quadhop/domain/accounts/user';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/app-text';
import { Avatar } from '../../components/ui/avatar';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/card';
import { ListRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { TextField } from '../../components/ui/text-field';
import { useAction } from '../../hooks/use-action';
import { useIsOnline } from '../../hooks/use-device';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useMember, useUpdateMember } from '../../hooks/use-member';
import { useOverlays } from '../../hooks/use-overlays';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const member = useMember();
  const isOnline = useIsOnline();
  const save = useAction(useUpdateMember());
  const { showToast } = useOverlays();
  const [initialName] = useState(member.displayName ?? '');
  const [name, setName] = useState(initialName);
  const [validationMessage, setValidationMessage] = useState<string>();
  const markSaved = useDiscardGuard(name.trim() !== initialName);

  async function handleSave(): Promise<void> {
    const result = displayNameSchema.safeParse(name);
    setValidationMessage(result.error?.issues[0]?.message);
    if (!result.success || !(await save.run({ displayName: result.data }))) return;
    showToast('Profile saved');
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen
      title="Edit profile"
      footer={
        <Button
          label="Save"
          onPress={() => void handleSave()}
          isPending={save.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You’re offline. Reconnect to save." />
      )}
      <View style={styles.avatar}>
        <Avatar name={name.trim() || initialName} size={72} />
      </View>
      <TextField
        label="Display name"
        value={name}
        onChangeText={(text) => {
          setName(text);
          setValidationMessage(undefined);
        }}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => void handleSave()}
        error={validationMessage ?? save.errorMessage}
      />
      <AppText variant="footnote" color="textSecondary">
        Members see this name on your posts and on the events you host.
      </AppText>
      <RowGroup style={styles.details}>
        <ListRow icon="mail-outline" label="E-mail" value={member.email} />
        {member.role && (
          <ListRow icon="school-outline" label="Role" value={ROLE_LABELS[member.role]} />
        )}
      </RowGroup>
      <AppText variant="footnote" color="textSecondary">
        Only you see these. They were set when you joined.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: SPACING.sm },
  details: { marginTop: SPACING.md },
});
