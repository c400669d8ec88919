import type { Invitee } from '@quadhop/domain/hosting/event-draft';
import type { ReactElement } from 'react';

import { useFindInvitee } from '../../hooks/hosting/use-co-hosts';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { CO_HOST_ROLE_TEXT, InviteField } from './invite-field';

interface InviteesSheetProps {
  invitees: Invitee[];
  onChange(invitees: Invitee[]): void;
  onClose(): void;
}

/** Collects the co-hosts of an event that is not published yet. */
export function InviteesSheet({ invitees, onChange, onClose }: InviteesSheetProps): ReactElement {
  const getOtherInvitees = (email: string): Invitee[] =>
    invitees.filter((invitee) => invitee.email !== email);
  const findInvitee = useFindInvitee((invitee) =>
    onChange([...getOtherInvitees(invitee.email), invitee]),
  );
  return (
    <Sheet isVisible title="Co-hosts" onClose={onClose}>
      <AppText color="textSecondary">
        {CO_HOST_ROLE_TEXT} Invitations go out when you publish.
      </AppText>
      {invitees.map(({ email, displayName }) => (
        <ListRow
          key={email}
          label={displayName}
          description={email}
          leading={<Avatar name={displayName} />}
          trailing={
            <IconButton
              label={`Remove ${displayName}`}
              icon="close"
              variant="plain"
              onPress={() => onChange(getOtherInvitees(email))}
            />
          }
        />
      ))}
      <InviteField
        buttonLabel="Add co-host"
        coHostCount={invitees.length}
        action={findInvitee}
        onDone={onClose}
      />
    </Sheet>
  );
}
