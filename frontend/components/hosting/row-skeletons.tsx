import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../styles/tokens';
import { RowGroup } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';

const TITLE_WIDTHS = ['62%', '78%', '48%'] as const;

export function RowSkeletons({ label }: { label: string }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={40} height={40} radius={RADII.input} />
            <View style={styles.text}>
              <Skeleton width={width} height={14} />
              <Skeleton width="34%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
});
