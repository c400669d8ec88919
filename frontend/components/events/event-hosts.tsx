import type { CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClub, useDisplayName } from '../../hooks/use-directory';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { VerifiedBadge } from '../ui/avatar';

function HostText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" style={styles.text}>
      {text}
    </AppText>
  );
}

function CoHostName({ uid, prefix }: { uid: string; prefix: string }): ReactElement {
  return <HostText text={`${prefix} ${useDisplayName(uid) ?? 'a co-host'}`} />;
}

/** Only a verified club stands alone. An unverified group also names the member who hosts. */
export function EventHosts({ event }: { event: CampusEvent }): ReactElement {
  const club = useClub(event.clubId).data;
  const hostName = useDisplayName(event.hostId) ?? 'a member';
  if (event.sourceType === 'imported')
    return <HostText text={`From the ${event.sourceName} calendar`} />;

  const memberText = club ? `${hostName} for the group ${club.name}` : hostName;
  return (
    <View style={styles.row}>
      <HostText text={`Hosted by ${club?.verified ? club.name : memberText}`} />
      {club?.verified && <VerifiedBadge />}
      {event.coHostIds.map((uid, index) => (
        <CoHostName key={uid} uid={uid} prefix={index === 0 ? 'with' : 'and'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  text: { flexShrink: 1 },
});
