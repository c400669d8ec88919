import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { SHADOWS, SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { SlideIn } from '../ui/slide-in';

/** Floats over the top of the feed. */
export function NewPostsPill({ onPress }: { onPress(): void }): ReactElement {
  useAnnouncement('New posts');
  return (
    <SlideIn style={styles.container}>
      <Button
        label="New posts"
        icon="arrow-up"
        size="small"
        onPress={onPress}
        style={styles.pill}
      />
    </SlideIn>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: SPACING.sm, alignSelf: 'center' },
  pill: { boxShadow: SHADOWS.floating },
});
