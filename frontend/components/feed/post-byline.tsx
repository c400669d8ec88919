import type { Byline } from '@quadhop/domain/feed/byline';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Avatar, VerifiedBadge } from '../ui/avatar';
import { Skeleton } from '../ui/skeleton';

interface PostBylineProps {
  byline: Byline;
  /** Follows the attribution, such as the age of the post. */
  detail: string;
}

export function PostByline({ byline, detail }: PostBylineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar name={byline.name} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="headline" style={styles.name}>
            {byline.name}
          </AppText>
          {byline.isVerified && <VerifiedBadge />}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {byline.attribution ? `${byline.attribution} · ${detail}` : detail}
        </AppText>
      </View>
    </View>
  );
}

export function BylineSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={RADII.pill} />
      <View style={[styles.text, styles.skeletonLines]}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="30%" height={11} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  skeletonLines: { gap: 6 },
});
