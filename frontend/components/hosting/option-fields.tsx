import type { CampusEvent } from '@quadhop/domain/events/event';
import { getVenueName } from '@quadhop/domain/events/event-text';
import { formatCount } from '@quadhop/domain/format-count';
import type { EventFormValues } from '@quadhop/domain/hosting/event-draft';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { EventForm } from '../../hooks/hosting/use-event-form';
import { useMyClubs } from '../../hooks/clubs/use-clubs';
import { useClub } from '../../hooks/use-directory';
import { useMember } from '../../hooks/use-member';
import { useOverlays } from '../../hooks/use-overlays';
import { ListRow } from '../ui/list-row';
import { CapacitySheet } from './capacity-sheet';
import { FieldGroup } from './field-group';
import { InviteesSheet } from './invitees-sheet';
import { SongPicker } from './song-picker';
import { VenuePicker } from './venue-picker';

type PickerName = 'venue' | 'capacity' | 'song' | 'invitees';

/** The form's rows that open a picker. `event` is null for a new event. */
export function OptionFields({
  form,
  event,
}: {
  form: EventForm;
  event: CampusEvent | null;
}): ReactElement {
  const { values, errors, setValues } = form;
  const navigation = useNavigation();
  const member = useMember();
  const { showMenu } = useOverlays();
  const clubs = useMyClubs().data ?? [];
  const selectedClub = useClub(values.clubId).data;
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);

  const isPrimaryHost = event === null || event.hostId === member.id;
  const coHostCount = event ? event.coHostIds.length : values.invitees.length;
  const noCoHostText = isPrimaryHost ? 'Invite' : undefined;
  const closePicker = (): void => setOpenPicker(null);

  function applyChoice(changes: Partial<EventFormValues>): void {
    setValues(changes);
    closePicker();
  }

  function showHostMenu(): void {
    const clubItems = clubs.map((club) => ({
      label: club.name,
      icon: 'people-outline' as const,
      onPress: () => setValues({ clubId: club.id }),
    }));
    showMenu({
      title: 'Host as',
      items: [
        { label: 'Myself', icon: 'person-outline', onPress: () => setValues({ clubId: null }) },
        ...clubItems,
      ],
    });
  }

  return (
    <>
      <FieldGroup error={errors.venue}>
        <ListRow
          icon="location-outline"
          label="Venue"
          value={values.venue ? getVenueName(values.venue) : 'Choose'}
          onPress={() => setOpenPicker('venue')}
        />
      </FieldGroup>
      <FieldGroup error={errors.capacityText}>
        {isPrimaryHost && (clubs.length > 0 || values.clubId !== null) && (
          <ListRow
            icon="ribbon-outline"
            label="Host as"
            value={values.clubId ? selectedClub?.name : 'Myself'}
            onPress={showHostMenu}
          />
        )}
        <ListRow
          icon="people-outline"
          label="Capacity"
          value={values.capacityText.trim() || 'No limit'}
          onPress={() => setOpenPicker('capacity')}
        />
        <ListRow
          icon="musical-note-outline"
          label="Song"
          value={values.song?.title ?? 'Add'}
          onPress={() => setOpenPicker('song')}
        />
        <ListRow
          icon="person-add-outline"
          label="Co-hosts"
          value={coHostCount > 0 ? formatCount(coHostCount, 'person', 'people') : noCoHostText}
          onPress={() =>
            event
              ? navigation.navigate('CoHosts', { eventId: event.id })
              : setOpenPicker('invitees')
          }
        />
      </FieldGroup>

      {openPicker === 'venue' && (
        <VenuePicker
          venue={values.venue}
          onSelect={(venue) => applyChoice({ venue })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'song' && (
        <SongPicker
          song={values.song}
          onSelect={(song) => applyChoice({ song })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'capacity' && (
        <CapacitySheet
          capacityText={values.capacityText}
          error={errors.capacityText}
          onChange={(capacityText) => setValues({ capacityText })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'invitees' && (
        <InviteesSheet
          invitees={values.invitees}
          onChange={(invitees) => setValues({ invitees })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
