import type { CampusEvent } from '@quadhop/domain/events/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLinks } from '../../hooks/use-links';
import { useMember } from '../../hooks/use-member';
import { useOverlays } from '../../hooks/use-overlays';
import type { MenuItem } from '../../stores/overlay-store';
import { createThemedStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { LightStatusBar } from '../ui/light-status-bar';
import { useScreenInsets } from '../ui/screen-insets';

interface EventDetailHeaderProps {
  event: CampusEvent;
  /** True once the cover has scrolled away. The header then has a background and the title. */
  isOpaque: boolean;
}

export function EventDetailHeader({ event, isOpaque }: EventDetailHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const navigation = useNavigation();
  const member = useMember();
  const { shareLink, copyLink } = useLinks();
  const { showMenu } = useOverlays();

  function showOptions(): void {
    const items: MenuItem[] = [
      { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink(event.sourceUrl) },
    ];
    if (event.hostId !== member.id) {
      items.push({
        label: 'Report event',
        icon: 'flag-outline',
        isDestructive: true,
        onPress: () => navigation.navigate('Report', { targetType: 'event', targetId: event.id }),
      });
    }
    showMenu({ title: event.title, items });
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top }, isOpaque && styles.opaque]}>
      {!isOpaque && <LightStatusBar />}
      <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {isOpaque && (
          <AppText variant="headline" numberOfLines={1} aria-hidden>
            {event.title}
          </AppText>
        )}
      </View>
      {event.status !== 'hidden' && (
        <>
          <IconButton
            label="Share"
            icon="share-outline"
            onPress={() => shareLink({ title: event.title, url: event.sourceUrl })}
          />
          <IconButton label="More options" icon="ellipsis-horizontal" onPress={showOptions} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  opaque: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingLeft: SPACING.xs, pointerEvents: 'none' },
}));
