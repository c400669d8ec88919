import type { Song } from '@quadhop/domain/events/event';
import { useState, type ReactElement } from 'react';

import { useSongSearch } from '../../hooks/hosting/use-song-search';
import { RowGroup } from '../ui/card';
import { EmptyState, ErrorState } from '../ui/empty-state';
import { Icon, IconTile } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { TextField } from '../ui/text-field';
import { PickerContent } from './picker-content';
import { PickerModal } from './picker-modal';
import { RowSkeletons } from './row-skeletons';

const MAX_QUERY_LENGTH = 100;

interface SongPickerProps {
  song: Song | null;
  onSelect(song: Song | null): void;
  onClose(): void;
}

function SongResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect(song: Song): void;
}): ReactElement {
  const { data: songs, error, retry } = useSongSearch(query);
  if (error) return <ErrorState title="Songs didn’t load" error={error} onRetry={retry} />;
  if (!songs) return <RowSkeletons label="Searching for songs" />;
  if (songs.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No songs found"
        message="Check the spelling, or try the artist’s name."
      />
    );
  }
  return (
    <RowGroup>
      {songs.map((song) => (
        <ListRow
          key={song.catalogId}
          label={song.title}
          description={song.artist}
          leading={<IconTile name="musical-notes" />}
          trailing={<Icon name="add-circle-outline" size={24} color="brand" />}
          onPress={() => onSelect(song)}
        />
      ))}
    </RowGroup>
  );
}

export function SongPicker({ song, onSelect, onClose }: SongPickerProps): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <PickerModal title="Song" onExit={onClose}>
      <PickerContent
        field={
          <TextField
            label="Search Apple Music"
            placeholder="Search Apple Music"
            isLabelHidden
            icon="search"
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
            returnKeyType="search"
            autoCorrect={false}
            autoFocus
          />
        }
      >
        {query === '' && song && (
          <RowGroup>
            <ListRow
              label={song.title}
              description={song.artist}
              leading={<IconTile name="musical-notes" />}
              trailing={
                <IconButton
                  label="Remove song"
                  icon="trash-outline"
                  variant="plain"
                  onPress={() => onSelect(null)}
                />
              }
            />
          </RowGroup>
        )}
        {query === '' ? (
          <EmptyState
            icon="musical-notes-outline"
            title="Set the mood"
            message="Search for a song or an artist. Guests can open your pick in Apple Music."
          />
        ) : (
          <SongResults query={query} onSelect={onSelect} />
        )}
      </PickerContent>
    </PickerModal>
  );
}
