import { MAX_CLUB_ADMIN_COUNT, type Club } from '@quadhop/domain/clubs/club';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClubActions } from '../../hooks/clubs/use-club-actions';
import { useMember } from '../../hooks/use-member';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card, RowGroup } from '../ui/card';
import { SectionHeader } from '../ui/headers';
import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { AddAdminSheet } from './add-admin-sheet';
import { MemberRow } from './member-row';

const VERIFICATION_TEXT = {
  none: {
    icon: 'ribbon-outline',
    title: 'Become a verified club',
    message: 'A moderator checks your name and description. Then your posts carry the badge.',
  },
  pending: {
    icon: 'hourglass-outline',
    title: 'Waiting for a moderator',
    message: 'You can keep posting and hosting. The badge appears as soon as they agree.',
  },
  declined: {
    icon: 'close-circle-outline',
    title: 'Your request was declined',
    message: 'Say more about who you are in the description, then ask again.',
  },
} as const;

function VerificationCard({ club }: { club: Club }): ReactElement {
  const { requestVerification, isPending } = useClubActions(club);
  const { icon, title, message } = VERIFICATION_TEXT[club.verificationRequest ?? 'none'];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name={icon} />
        <View style={styles.text}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {club.verificationRequest !== 'pending' && (
        <Button
          label="Request verification"
          size="small"
          isPending={isPending}
          onPress={() => void requestVerification()}
        />
      )}
    </Card>
  );
}

/** What only the club's admins see. */
export function ClubAdminPanel({ club }: { club: Club }): ReactElement {
  const { id: uid } = useMember();
  const { removeAdmin, leaveClub } = useClubActions(club);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const otherAdminIds = club.adminIds.filter((adminId) => adminId !== uid);

  return (
    <>
      {!club.verified && <VerificationCard club={club} />}
      <SectionHeader title="Admins" />
      <RowGroup>
        <MemberRow uid={uid} description="You" />
        {otherAdminIds.map((adminId) => (
          <MemberRow
            key={adminId}
            uid={adminId}
            action={{ label: 'Remove', onPress: (name) => void removeAdmin(adminId, name) }}
          />
        ))}
        {club.adminIds.length < MAX_CLUB_ADMIN_COUNT && (
          <ListRow
            leading={<IconTile name="person-add-outline" />}
            label="Add an admin"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="exit-outline"
          label={otherAdminIds.length === 0 ? 'Close this group' : 'Step down as admin'}
          isDestructive
          trailing={null}
          onPress={() => void leaveClub()}
        />
      </RowGroup>
      <AddAdminSheet
        clubId={club.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
