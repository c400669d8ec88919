import type { CampusEvent } from '@quadhop/domain/events/event';
import { MAX_CO_HOST_COUNT } from '@quadhop/domain/hosting/co-host-invite';
import type { ReactElement } from 'react';

import { HostedEventLoader } from '../../components/hosting/hosted-event-loader';
import { CO_HOST_ROLE_TEXT, InviteField } from '../../components/hosting/invite-field';
import { RowSkeletons } from '../../components/hosting/row-skeletons';
import { AppText } from '../../components/ui/app-text';
import { Avatar } from '../../components/ui/avatar';
import { OfflineBanner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/card';
import { ErrorState } from '../../components/ui/empty-state';
import { SectionHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { ListRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { useEventInvites, useInviteCoHost } from '../../hooks/hosting/use-co-hosts';
import { useHostActions } from '../../hooks/hosting/use-host-actions';
import { useDisplayName } from '../../hooks/use-directory';
import { useMember } from '../../hooks/use-member';
import type { RootScreenProps } from '../../navigation/routes';

const TITLE = 'Co-hosts';

interface PersonRowProps {
  uid: string;
  description: string;
  onRemove?(uid: string, name: string): void;
}

function PersonRow({ uid, description, onRemove }: PersonRowProps): ReactElement {
  const name = useDisplayName(uid) ?? 'Member';
  return (
    <ListRow
      label={uid === useMember().id ? `${name} (you)` : name}
      description={description}
      leading={<Avatar name={name} />}
      trailing={
        onRemove && (
          <IconButton
            label={`Remove ${name}`}
            icon="close"
            variant="plain"
            onPress={() => onRemove(uid, name)}
          />
        )
      }
    />
  );
}

function CoHostList({ event, onLeave }: { event: CampusEvent; onLeave(): void }): ReactElement {
  const invites = useEventInvites(event.id);
  const inviteCoHost = useInviteCoHost(event.id);
  const actions = useHostActions(event);
  const isPrimaryHost = event.hostId === useMember().id;
  const onRemove = isPrimaryHost ? actions.removeCoHost : undefined;
  const openInvites = invites.data?.filter(({ status }) => status !== 'accepted') ?? [];

  async function leaveEvent(): Promise<void> {
    if (await actions.leaveEvent()) onLeave();
  }

  return (
    <ScrollScreen title={TITLE}>
      <OfflineBanner source={invites} />
      <AppText color="textSecondary">{CO_HOST_ROLE_TEXT}</AppText>
      {isPrimaryHost && (
        <InviteField
          buttonLabel="Send invitation"
          coHostCount={event.coHostIds.length}
          action={inviteCoHost}
        />
      )}

      <SectionHeader title="Hosting">
        <AppText
          variant="footnote"
          color="textSecondary"
        >{`${event.coHostIds.length} of ${MAX_CO_HOST_COUNT} co-hosts`}</AppText>
      </SectionHeader>
      <RowGroup>
        {event.hostId !== null && <PersonRow uid={event.hostId} description="Host" />}
        {event.coHostIds.map((uid) => (
          <PersonRow key={uid} uid={uid} description="Co-host" onRemove={onRemove} />
        ))}
      </RowGroup>

      {invites.isLoading && <RowSkeletons label="Loading invitations" />}
      {invites.error && (
        <ErrorState title="Invitations didn’t load" error={invites.error} onRetry={invites.retry} />
      )}
      {openInvites.length > 0 && (
        <>
          <SectionHeader title="Invited" />
          <RowGroup>
            {openInvites.map(({ inviteeId, status }) => (
              <PersonRow
                key={inviteeId}
                uid={inviteeId}
                description={status === 'pending' ? 'Waiting for an answer' : 'Declined'}
                onRemove={onRemove}
              />
            ))}
          </RowGroup>
        </>
      )}
      {!isPrimaryHost && (
        <Button
          label="Stop co-hosting"
          variant="dangerPlain"
          isPending={actions.isPending}
          onPress={leaveEvent}
        />
      )}
    </ScrollScreen>
  );
}

export function CoHostsScreen({ route, navigation }: RootScreenProps<'CoHosts'>): ReactElement {
  const { eventId } = route.params;
  return (
    <HostedEventLoader eventId={eventId} title={TITLE}>
      {(event) => (
        <CoHostList event={event} onLeave={() => navigation.popTo('EventDetail', { eventId })} />
      )}
    </HostedEventLoader>
  );
}
