import { formatCount } from '@quadhop/domain/format-count';
import { createSearchIndex, searchMap, type SearchItem } from '@quadhop/domain/map/search';
import { OPERATOR_IDS, type OperatorId } from '@quadhop/domain/transit/operators';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../../hooks/map/use-map-model';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { SPACING } from '../../../styles/tokens';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';
import { NearbyStops } from '../nearby-stops';
import { PanelScrollView, RowSection } from '../panel-layout';
import { RouteRow, StopRow, VenueRow } from '../item-rows';
import { OperatorAttribution } from '../source-links';

const MAX_SEARCH_TEXT_LENGTH = 80;

interface HomePanelProps {
  /** Held by the sheet, so that the results are still there after going back from one. */
  searchText: string;
  onSearchTextChange(searchText: string): void;
}

function renderResult(item: SearchItem): ReactElement {
  if (item.kind === 'route') return <RouteRow key={`route:${item.route.id}`} route={item.route} />;
  if (item.kind === 'venue') return <VenueRow key={`venue:${item.venue.id}`} venue={item.venue} />;
  return <StopRow key={`stop:${item.stop.id}`} stop={item.stop} />;
}

function getOperatorIds(item: SearchItem): OperatorId[] {
  if (item.kind === 'venue') return [];
  return [item.kind === 'route' ? item.route.operatorId : item.stop.operatorId];
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { network, venues } = useMapModel();
  const index = useMemo(() => createSearchIndex(network, venues), [network, venues]);
  const results = useMemo(() => searchMap(index, searchText), [index, searchText]);
  useAnnouncement(formatCount(results.length, 'result'));
  if (results.length > 0) {
    return (
      <>
        <RowSection>{results.map(renderResult)}</RowSection>
        <OperatorAttribution operatorIds={results.flatMap(getOperatorIds)} />
      </>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try the name of a stop, a route or a venue."
    />
  );
}

function BrowseChips(): ReactElement {
  const { push } = useMapModel().actions;
  return (
    <ChipRow isInset>
      <Chip
        role="button"
        icon="git-branch-outline"
        label="All routes"
        onPress={() => push({ kind: 'routes' })}
      />
      <Chip
        role="button"
        icon="business-outline"
        label="All venues"
        onPress={() => push({ kind: 'venues', venueIds: null })}
      />
      <Chip
        role="button"
        icon="calendar-outline"
        label="Today’s events"
        onPress={() => push({ kind: 'events', eventIds: null })}
      />
    </ChipRow>
  );
}

export function HomePanel({ searchText, onSearchTextChange }: HomePanelProps): ReactElement {
  const { position, layers, savedStops, actions } = useMapModel();
  const isSearching = searchText.trim() !== '';
  const shownOperatorIds = OPERATOR_IDS.filter(
    (id) => layers.includes(id) || savedStops.some((stop) => stop.operatorId === id),
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search stops, routes and venues"
          placeholder="Stops, routes, venues"
          isLabelHidden
          icon="search"
          value={searchText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onSearchTextChange}
          onFocus={() => actions.setPosition('full')}
          trailing={
            searchText !== '' && (
              <IconButton
                label="Clear search"
                icon="close-circle"
                variant="plain"
                onPress={() => onSearchTextChange('')}
              />
            )
          }
        />
      </View>
      <PanelScrollView>
        {/* In a half-open sheet this space goes to the departures. */}
        {position === 'full' && !isSearching && <BrowseChips />}
        {isSearching ? <SearchResults searchText={searchText} /> : <NearbyStops />}
        {!isSearching && <OperatorAttribution operatorIds={shownOperatorIds} />}
      </PanelScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
