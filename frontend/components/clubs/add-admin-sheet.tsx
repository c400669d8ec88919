import { inviteeEmailSchema } from '@quadhop/domain/hosting/co-host-invite';
import { useState, type ReactElement } from 'react';

import { useAddClubAdmin } from '../../hooks/clubs/use-club-actions';
import { useOverlays } from '../../hooks/use-overlays';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

interface AddAdminSheetProps {
  clubId: string;
  isVisible: boolean;
  onClose(): void;
}

export function AddAdminSheet({ clubId, isVisible, onClose }: AddAdminSheetProps): ReactElement {
  const [email, setEmail] = useState('');
  const [validationMessage, setValidationMessage] = useState<string>();
  const addition = useAddClubAdmin(clubId);
  const { showToast } = useOverlays();

  async function addAdmin(): Promise<void> {
    const result = inviteeEmailSchema.safeParse(email);
    setValidationMessage(result.error?.issues[0]?.message);
    if (!result.success || !(await addition.run(result.data))) return;
    setEmail('');
    onClose();
    showToast('Admin added');
  }

  return (
    <Sheet title="Add an admin" isVisible={isVisible} onClose={onClose}>
      <AppText color="textSecondary">
        Admins post and host as the group, edit it, and add or remove other admins.
      </AppText>
      <TextField
        label="Their university e-mail"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => void addAdmin()}
        error={validationMessage ?? addition.errorMessage}
      />
      <Button label="Add admin" isPending={addition.isPending} onPress={() => void addAdmin()} />
    </Sheet>
  );
}
