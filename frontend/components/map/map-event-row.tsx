import type { CampusEvent } from '@quadhop/domain/events/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMapModel } from '../../hooks/map/use-map-model';
import { EventRow } from '../events/event-row';
import { Icon } from '../ui/icon';

export function MapEventRow({ event }: { event: CampusEvent }): ReactElement {
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      now={useMapModel().now}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}
