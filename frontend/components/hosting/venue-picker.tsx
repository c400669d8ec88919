import { hasCoordinates } from '@quadhop/domain/geo/distance';
import { MAX_VENUE_TEXT_LENGTH } from '@quadhop/domain/hosting/event-details';
import type { VenueChoice } from '@quadhop/domain/hosting/event-draft';
import { searchVenues } from '@quadhop/domain/hosting/search-venues';
import { VENUE_CATEGORY_LABELS } from '@quadhop/domain/venues/category-labels';
import { useState, type ReactElement } from 'react';

import { useVenues } from '../../hooks/use-directory';
import { VENUE_STYLES } from '../../styles/map-palette';
import { RowGroup } from '../ui/card';
import { ErrorState } from '../ui/empty-state';
import { Icon, IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { TextField } from '../ui/text-field';
import { PickerContent } from './picker-content';
import { PickerModal } from './picker-modal';
import { PinPicker } from './pin-picker';
import { RowSkeletons } from './row-skeletons';

interface VenuePickerProps {
  venue: VenueChoice | null;
  onSelect(venue: VenueChoice): void;
  onClose(): void;
}

function KnownVenues({
  query,
  venue,
  onSelect,
}: Omit<VenuePickerProps, 'onClose'> & { query: string }): ReactElement | null {
  const venues = useVenues();
  if (venues.error)
    return <ErrorState title="Venues didn’t load" error={venues.error} onRetry={venues.retry} />;
  if (!venues.data) return <RowSkeletons label="Loading venues" />;
  const matches = searchVenues(venues.data, query);
  if (matches.length === 0) return null;
  return (
    <RowGroup>
      {matches.map(({ id, name, category, lat, lng }) => (
        <ListRow
          key={id}
          label={name}
          description={VENUE_CATEGORY_LABELS[category]}
          leading={<IconTile name={VENUE_STYLES[category].icon} />}
          trailing={id === venue?.venueId ? <Icon name="checkmark" color="brand" /> : null}
          onPress={() => onSelect({ venueId: id, venueText: name, lat, lng })}
        />
      ))}
    </RowGroup>
  );
}

/** Offers the known venues, the typed text and a pin on the map. */
export function VenuePicker({ venue, onSelect, onClose }: VenuePickerProps): ReactElement {
  const [query, setQuery] = useState(venue?.venueId === null ? (venue.venueText ?? '') : '');
  const [isPinning, setIsPinning] = useState(false);
  const typedText = query.trim();

  if (isPinning) {
    const pin = venue && hasCoordinates(venue) ? { lat: venue.lat, lng: venue.lng } : null;
    return (
      <PickerModal title="Pin the venue" exit="back" onExit={() => setIsPinning(false)}>
        <PinPicker initialPin={pin} initialName={typedText} onSelect={onSelect} />
      </PickerModal>
    );
  }

  const ownVenueRows = (
    <RowGroup>
      {typedText !== '' && (
        <ListRow
          label={`Use “${typedText}”`}
          description="Without a pin, guests see no walking time"
          leading={<IconTile name="create-outline" />}
          trailing={null}
          onPress={() => onSelect({ venueId: null, venueText: typedText, lat: null, lng: null })}
        />
      )}
      <ListRow
        label="Pin on the map"
        description="For a place that isn’t listed"
        leading={<IconTile name="map-outline" />}
        onPress={() => setIsPinning(true)}
      />
    </RowGroup>
  );
  return (
    <PickerModal title="Venue" onExit={onClose}>
      <PickerContent
        field={
          <TextField
            label="Search venues or type a place"
            placeholder="Search venues or type a place"
            isLabelHidden
            icon="search"
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_VENUE_TEXT_LENGTH}
            autoCorrect={false}
            autoFocus
          />
        }
      >
        {typedText === '' && ownVenueRows}
        <KnownVenues query={typedText} venue={venue} onSelect={onSelect} />
        {typedText !== '' && ownVenueRows}
      </PickerContent>
    </PickerModal>
  );
}
