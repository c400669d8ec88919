import { CAMPUS } from '@quadhop/domain/campus';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/ui/card';
import { SectionHeader } from '../../components/ui/headers';
import { Icon, type IconName } from '../../components/ui/icon';
import { ListRow } from '../../components/ui/list-row';
import { ScrollScreen } from '../../components/ui/screen';
import { useLinks } from '../../hooks/use-links';

interface Topic {
  icon: IconName;
  label: string;
  description: string;
  url?: string;
}

const PRIVACY_TOPICS: Topic[] = [
  {
    icon: 'person-outline',
    label: 'Your profile',
    description:
      'Members see your display name, never your e-mail address. Someone who already knows the address can invite you with it.',
  },
  {
    icon: 'qr-code-outline',
    label: 'Your passes',
    description:
      'A QR code holds an event and a random token. Hosts see counts, never a guest list.',
  },
  {
    icon: 'location-outline',
    label: 'Your location',
    description:
      'Walking times are worked out on this phone. Transit requests name stops near you, not your position.',
  },
  {
    icon: 'sparkles-outline',
    label: 'The assistant',
    description:
      'It gets your message and the events you can see, and your location only if you share it. The chat is kept on this phone.',
  },
];

const DATA_SOURCES: Topic[] = [
  {
    icon: 'calendar-outline',
    label: 'Events',
    description: `From members, and from public calendars at and around ${CAMPUS.name}. Each one links to its source.`,
  },
  {
    icon: 'time-outline',
    label: 'Venue hours',
    description: 'Shown only when the venue publishes them, with a link. Quadhop never guesses.',
  },
  ...Object.values(OPERATORS).map(({ name, mode, attribution }): Topic => ({
    icon: mode === 'bus' ? 'bus-outline' : 'train-outline',
    label: name,
    description: attribution.text,
    url: attribution.url,
  })),
  {
    icon: 'map-outline',
    label: 'Campus spots',
    description: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'musical-notes-outline',
    label: 'Songs',
    description: 'Song searches go from this phone to Apple Music',
    url: 'https://music.apple.com',
  },
];

export function PrivacyScreen(): ReactElement {
  const { openUrl } = useLinks();

  function renderTopic({ url, ...rowProps }: Topic): ReactElement {
    const linkProps = url && {
      onPress: () => openUrl(url),
      trailing: <Icon name="open-outline" size={18} color="textSecondary" />,
    };
    return <ListRow key={rowProps.label} {...rowProps} {...linkProps} />;
  }

  return (
    <ScrollScreen title="Data sources and privacy">
      <SectionHeader title="Who sees what" />
      <RowGroup>{PRIVACY_TOPICS.map(renderTopic)}</RowGroup>
      <SectionHeader title="Where the data comes from" />
      <RowGroup>{DATA_SOURCES.map(renderTopic)}</RowGroup>
    </ScrollScreen>
  );
}
