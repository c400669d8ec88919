import { UNAVAILABLE_LINK_TEXTS } from '@quadhop/domain/hosting/share-link-text';
import { useEffect, type ReactElement } from 'react';

import { RowSkeletons } from '../../components/hosting/row-skeletons';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { ScrollScreen } from '../../components/ui/screen';
import { useShareLink } from '../../hooks/hosting/use-share-link';
import type { RootScreenProps } from '../../navigation/routes';

const UNAVAILABLE_ICONS = { hidden: 'eye-off-outline', unknown: 'unlink-outline' } as const;

/** Opens the event of a share link, or says why it cannot. */
export function SharedEventScreen({
  route,
  navigation,
}: RootScreenProps<'SharedEvent'>): ReactElement {
  const { data: target, error, retry } = useShareLink(route.params.shareSlug);

  useEffect(() => {
    if (target?.status === 'published')
      navigation.replace('EventDetail', { eventId: target.eventId });
  }, [navigation, target]);

  function renderContent(): ReactElement {
    if (error) return <ErrorState title="The link didn’t open" error={error} onRetry={retry} />;
    if (!target || target.status === 'published') return <RowSkeletons label="Opening the event" />;
    const action = {
      label: 'See what’s on',
      onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
    };
    if (target.status === 'cancelled') {
      return (
        <EmptyState
          icon="close-circle-outline"
          title="This event was cancelled"
          message={`“${target.title}” is no longer happening.`}
          action={action}
        />
      );
    }
    return (
      <EmptyState
        icon={UNAVAILABLE_ICONS[target.status]}
        {...UNAVAILABLE_LINK_TEXTS[target.status]}
        action={action}
      />
    );
  }

  return (
    <ScrollScreen title="Shared event" exit="close">
      {renderContent()}
    </ScrollScreen>
  );
}
