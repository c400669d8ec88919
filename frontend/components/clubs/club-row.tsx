import { getClubStatusLabel, type Club } from '@quadhop/domain/clubs/club';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { PostByline } from '../feed/post-byline';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface ClubRowProps {
  club: Club;
  /** Omits the vertical padding, for the first row of a padded card. */
  isFlush?: boolean;
}

export function ClubRow({ club, isFlush = false }: ClubRowProps): ReactElement {
  const navigation = useNavigation();
  const status =
    club.verificationRequest === 'pending' ? 'Verification requested' : getClubStatusLabel(club);
  return (
    <Touchable
      label={`${club.name}, ${status}`}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      style={[styles.row, !isFlush && styles.padded]}
    >
      <View style={styles.byline}>
        <PostByline
          byline={{ name: club.name, isVerified: club.verified, attribution: null }}
          detail={status}
        />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  padded: { paddingVertical: SPACING.md },
  byline: { flex: 1 },
});
