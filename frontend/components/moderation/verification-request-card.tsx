import type { Club } from '@quadhop/domain/clubs/club';
import { formatCount } from '@quadhop/domain/format-count';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDecisions } from '../../hooks/moderation/use-decisions';
import { ClubRow } from '../clubs/club-row';
import { MemberRow } from '../clubs/member-row';
import { AppText } from '../ui/app-text';
import { Divider } from '../ui/card';
import { DecisionCard } from './decision-card';

export function VerificationRequestCard({ club }: { club: Club }): ReactElement {
  const { reviewClub, isPending } = useDecisions();
  return (
    <DecisionCard
      isPending={isPending}
      options={[
        { label: 'Decline', variant: 'secondary', onPress: () => reviewClub(club, 'decline') },
        { label: 'Verify', variant: 'primary', onPress: () => reviewClub(club, 'verify') },
      ]}
    >
      <ClubRow club={club} isFlush />
      <AppText color={club.description ? 'text' : 'textSecondary'}>
        {club.description || 'No description.'}
      </AppText>
      <Divider />
      <View>
        <AppText variant="caption" color="textSecondary">
          {formatCount(club.adminIds.length, 'admin')}
        </AppText>
        {club.adminIds.map((uid) => (
          <MemberRow key={uid} uid={uid} />
        ))}
      </View>
    </DecisionCard>
  );
}
