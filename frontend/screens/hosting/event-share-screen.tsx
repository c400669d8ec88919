import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HostedEventLoader } from '../../components/hosting/hosted-event-loader';
import { ShareCard } from '../../components/hosting/share-card';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { ListRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { useShareImage } from '../../hooks/hosting/use-share-image';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLinks } from '../../hooks/use-links';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

const PUBLISHED_TEXT = 'Your event is live';

function PublishedHeading(): ReactElement {
  useAnnouncement(PUBLISHED_TEXT);
  return (
    <View style={styles.heading}>
      <Icon name="checkmark-circle" size={30} color="success" />
      <AppText variant="largeTitle" role="heading" style={styles.headingText}>
        {PUBLISHED_TEXT}
      </AppText>
    </View>
  );
}

export function EventShareScreen({
  route,
  navigation,
}: RootScreenProps<'EventShare'>): ReactElement {
  const { eventId, isJustPublished = false, uninvitedNames = [] } = route.params;
  const { shareLink } = useLinks();
  const shareImage = useShareImage();
  const headerProps = { title: 'Share event', exit: 'close' } as const;
  return (
    <HostedEventLoader eventId={eventId} {...headerProps}>
      {(event) => {
        const { title, sourceUrl, flyerUrl } = event;
        return (
          <ScrollScreen
            {...headerProps}
            footer={
              <>
                <Button
                  label="Share link"
                  icon="share-outline"
                  onPress={() => shareLink({ title, url: sourceUrl })}
                />
                {isJustPublished && (
                  <Button
                    label="View event"
                    variant="plain"
                    size="small"
                    onPress={() => navigation.replace('EventDetail', { eventId })}
                  />
                )}
              </>
            }
          >
            {isJustPublished && <PublishedHeading />}
            {uninvitedNames.length > 0 && (
              <Banner
                icon="alert-circle-outline"
                message={`We couldn’t invite ${uninvitedNames.join(', ')}`}
                detail="Try again under Co-hosts."
              />
            )}
            <ShareCard event={event} />
            {(flyerUrl !== null || isJustPublished) && (
              <RowGroup>
                {flyerUrl !== null && (
                  <ListRow
                    icon="image-outline"
                    label="Share the flyer"
                    onPress={() => shareImage(flyerUrl)}
                  />
                )}
                {isJustPublished && (
                  <ListRow
                    icon="person-add-outline"
                    label="Co-hosts"
                    onPress={() => navigation.navigate('CoHosts', { eventId })}
                  />
                )}
              </RowGroup>
            )}
          </ScrollScreen>
        );
      }}
    </HostedEventLoader>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  headingText: { flexShrink: 1 },
});
