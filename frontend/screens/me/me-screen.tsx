import { formatCount } from '@quadhop/domain/format-count';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useHostedEventSource, usePassSource } from '../../components/me/period-sources';
import { ProfileCard } from '../../components/me/profile-card';
import { UpcomingSection } from '../../components/me/upcoming-section';
import { OfflineBanner } from '../../components/ui/banner';
import { RowGroup } from '../../components/ui/card';
import { SectionHeader, TabHeader } from '../../components/ui/headers';
import { IconTile } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { ListRow } from '../../components/ui/list-row';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { usePendingInvitationCount } from '../../hooks/hosting/use-invitations';
import { useSignOut } from '../../hooks/me/use-account-actions';
import { useMember } from '../../hooks/use-member';
import { SPACING } from '../../styles/tokens';

export function MeScreen(): ReactElement {
  const insets = useScreenInsets();
  const { navigate } = useNavigation();
  const { isModerator } = useMember();
  const passSource = usePassSource();
  const eventSource = useHostedEventSource();
  const invitationCount = usePendingInvitationCount();
  const signOut = useSignOut();

  return (
    <Screen>
      <TabHeader title="Me">
        <IconButton label="Settings" icon="settings-outline" onPress={() => navigate('Settings')} />
      </TabHeader>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.tabBar }]}>
        <OfflineBanner source={passSource.items} />
        <ProfileCard />
        {invitationCount > 0 && (
          <RowGroup>
            <ListRow
              leading={<IconTile name="mail-unread-outline" />}
              label="You’re invited to co-host"
              description={`${formatCount(invitationCount, 'event')} waiting for your answer`}
              onPress={() => navigate('Invitations')}
            />
          </RowGroup>
        )}
        <UpcomingSection source={passSource} maxCount={3} onSeeAll={() => navigate('MyPasses')} />
        <UpcomingSection source={eventSource} maxCount={2} onSeeAll={() => navigate('MyEvents')} />
        <SectionHeader title="Community" />
        <RowGroup>
          <ListRow
            icon="mail-open-outline"
            label="Invitations"
            value={invitationCount > 0 ? `${invitationCount} pending` : undefined}
            onPress={() => navigate('Invitations')}
          />
          <ListRow icon="people-outline" label="My clubs" onPress={() => navigate('Clubs')} />
          <ListRow
            icon="ban-outline"
            label="Blocked members"
            onPress={() => navigate('BlockedMembers')}
          />
          {isModerator && (
            <ListRow
              icon="shield-checkmark-outline"
              label="Moderation"
              onPress={() => navigate('Moderation')}
            />
          )}
        </RowGroup>
        <SectionHeader title="Account" />
        <RowGroup>
          <ListRow
            icon="notifications-outline"
            label="Notifications and sharing"
            onPress={() => navigate('Settings')}
          />
          <ListRow
            icon="lock-closed-outline"
            label="Data sources and privacy"
            onPress={() => navigate('Privacy')}
          />
          <ListRow
            icon="log-out-outline"
            label="Sign out"
            trailing={null}
            onPress={() => void signOut()}
          />
          <ListRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
