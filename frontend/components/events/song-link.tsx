import type { Song } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinks } from '../../hooks/use-links';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { EventCover } from './event-cover';

export function SongLink({ song }: { song: Song }): ReactElement {
  const { openUrl } = useLinks();
  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        label={`${song.title} by ${song.artist}, open in Apple Music`}
        onPress={() => openUrl(song.url)}
        style={styles.row}
      >
        <EventCover
          event={{ id: song.catalogId, vibe: 'music', flyerUrl: null, flyerThumbnailUrl: null }}
          iconSize={16}
          style={styles.cover}
        />
        <View style={styles.text}>
          <AppText variant="headline">{song.title}</AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`${song.artist} · Apple Music`}</AppText>
        </View>
        <Icon name="open-outline" color="brand" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.lg,
  },
  cover: { width: 44, height: 44, borderRadius: RADII.tag },
  text: { flex: 1 },
});
