import type { CampusEvent } from '@quadhop/domain/events/event';
import type { PassEntry } from '@quadhop/domain/passes/pass-entry';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useHostedEvents } from '../../hooks/me/use-hosted-events';
import { usePassEntries } from '../../hooks/passes/use-passes';
import { HostedEventCard } from './hosted-event-card';
import { PassCard } from './pass-card';
import type { PeriodSource } from './period-source';

export function usePassSource(): PeriodSource<PassEntry> {
  const navigation = useNavigation();
  return {
    title: 'My passes',
    items: usePassEntries(),
    renderItem: (entry, now) => <PassCard {...entry} now={now} />,
    errorTitle: 'Your passes didn’t load',
    icon: 'ticket-outline',
    emptyText: {
      upcoming: {
        title: 'No upcoming passes',
        message: 'RSVP to an event and its pass lands here.',
      },
      past: { title: 'No past passes', message: 'Passes move here when their event ends.' },
    },
    emptyAction: {
      label: 'Find events',
      onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Events' })),
    },
  };
}

export function useHostedEventSource(): PeriodSource<{ event: CampusEvent }> {
  const navigation = useNavigation();
  return {
    title: 'My events',
    items: useHostedEvents(),
    renderItem: ({ event }, now) => <HostedEventCard event={event} now={now} />,
    errorTitle: 'Your events didn’t load',
    icon: 'calendar-outline',
    emptyText: {
      upcoming: { title: 'No upcoming events', message: 'Events you host or co-host show here.' },
      past: { title: 'No past events', message: 'Events you host move here when they end.' },
    },
    emptyAction: { label: 'Create event', onPress: () => navigation.navigate('EventForm') },
  };
}
