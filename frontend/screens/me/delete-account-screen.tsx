import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/card';
import { FieldError } from '../../components/ui/field-error';
import type { IconName } from '../../components/ui/icon';
import { ListRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { useDeleteAccount } from '../../hooks/me/use-account-actions';
import { useIsOnline } from '../../hooks/use-device';
import { useMember } from '../../hooks/use-member';
import { useOverlays } from '../../hooks/use-overlays';

const CONSEQUENCES: { icon: IconName; label: string; description: string }[] = [
  {
    icon: 'ticket-outline',
    label: 'Your passes are deleted',
    description: 'Your spots go back to their events.',
  },
  {
    icon: 'calendar-outline',
    label: 'Your events go to a co-host',
    description: 'An event with no co-host is cancelled, and its guests’ passes are revoked.',
  },
  {
    icon: 'newspaper-outline',
    label: 'Your posts are deleted',
    description: 'So are their pictures.',
  },
  {
    icon: 'people-outline',
    label: 'Your roles end',
    description: 'You leave your clubs, co-hosted events and invitations.',
  },
  {
    icon: 'person-outline',
    label: 'Your profile is erased',
    description: 'Your name, e-mail address, settings and everything Quadhop saved on this phone.',
  },
];

export function DeleteAccountScreen(): ReactElement {
  const { email } = useMember();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const { requestConfirmation } = useOverlays();

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account for good?',
      message: `Everything for ${email} is removed, and it can’t be brought back.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount.run();
  }

  const footer = (
    <>
      <FieldError
        message={
          deleteAccount.errorMessage && `The deletion didn’t finish. ${deleteAccount.errorMessage}`
        }
      />
      <Button
        label="Delete my account"
        variant="danger"
        onPress={() => void handleDelete()}
        isPending={deleteAccount.isPending}
        isDisabled={!isOnline}
      />
    </>
  );

  return (
    <ScrollScreen title="Delete account" footer={footer}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Reconnect to delete your account."
        />
      )}
      <AppText variant="largeTitle" role="heading">
        This can’t be undone
      </AppText>
      <AppText color="textSecondary">Here’s what happens when you delete your account.</AppText>
      <RowGroup>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.label} {...consequence} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
