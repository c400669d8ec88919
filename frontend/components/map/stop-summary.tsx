import type { DepartureBoard } from '@quadhop/domain/map/departure-board';
import { formatStopSummary } from '@quadhop/domain/map/item-text';
import type { TransitStop } from '@quadhop/domain/transit/network';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { ARRIVALS_UNAVAILABLE_TITLE } from './arrivals-unavailable';
import { DepartureRow, NextServiceRow, RowSkeletons } from './departure-row';
import { PanelNote, RowSection } from './panel-layout';

const MAX_GROUP_COUNT = 3;

function renderDepartures(board: DepartureBoard): ReactNode {
  if (board.status === 'loading') return <RowSkeletons label="Loading departures" count={1} />;
  if (board.status === 'unavailable') return <PanelNote>{ARRIVALS_UNAVAILABLE_TITLE}</PanelNote>;
  if (board.nextService) return <NextServiceRow departure={board.nextService} />;
  if (board.groups.length === 0) return <PanelNote>No departures in the next 90 minutes</PanelNote>;
  return board.groups
    .slice(0, MAX_GROUP_COUNT)
    .map((group) => <DepartureRow key={group.key} group={group} />);
}

/** A card with a stop's name and its next few departures. */
export function StopSummary({ stop }: { stop: TransitStop }): ReactElement {
  const styles = useStyles();
  const { location, savedStops, transit, actions } = useMapModel();
  const board = transit.getBoard(stop);
  const summary = formatStopSummary(stop, location);
  const hasAlert = board.status === 'available' && board.alerts.length > 0;

  return (
    <View style={styles.card}>
      <Touchable
        label={`${stop.name}, ${summary}${hasAlert ? ', has a service alert' : ''}`}
        onPress={() => actions.push({ kind: 'stop', stopId: stop.id })}
        style={styles.header}
      >
        {savedStops.includes(stop) && <Icon name="star" size={15} color="brand" />}
        <View style={styles.titles}>
          <AppText variant="headline" color="brand" style={styles.text}>
            {stop.name}
          </AppText>
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            {summary}
          </AppText>
        </View>
        {hasAlert && <Icon name="warning" size={16} color="warning" />}
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </Touchable>
      <RowSection>{renderDepartures(board)}</RowSection>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
}));
