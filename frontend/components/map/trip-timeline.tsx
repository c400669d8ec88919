import { formatCount } from '@quadhop/domain/format-count';
import { isUpcoming } from '@quadhop/domain/map/departure-board';
import { describeTrip } from '@quadhop/domain/map/network-index';
import { getDisplayStatus } from '@quadhop/domain/transit/freshness';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import type { TripDetail } from '@quadhop/domain/transit/trip';
import { useEffect, useState, type ReactElement } from 'react';

import { useMapModel } from '../../hooks/map/use-map-model';
import type { TripState } from '../../hooks/map/use-trip-detail';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { ArrivalsUnavailable } from './arrivals-unavailable';
import { RowSkeletons } from './departure-row';
import { PanelNote, RowSection } from './panel-layout';
import { ServiceAlerts } from './service-alerts';
import { StopTimeline, type TimelineEntry } from './stop-timeline';

interface TripStopsProps {
  operatorId: OperatorId;
  trip: TripDetail;
}

/** The stops before the member's own are folded away at first. */
function TripStops({ operatorId, trip }: TripStopsProps): ReactElement {
  const { network, selectedStop, now, setTripPath } = useMapModel();
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    setTripPath(trip.encodedPath);
    return () => setTripPath(null);
  }, [trip.encodedPath, setTripPath]);

  const entries = trip.stopTimes
    .filter((stopTime) => isUpcoming(stopTime, now))
    .flatMap(({ stopId, expectedAt, status }): TimelineEntry[] => {
      const stop = network.stopsById.get(stopId);
      const displayStatus = getDisplayStatus({ status, updatedAt: trip.updatedAt }, now);
      return stop ? [{ stop, time: { expectedAt, status: displayStatus } }] : [];
    });
  const boardingIndex = entries.findIndex((entry) => entry.stop === selectedStop);
  const hiddenCount = isExpanded || boardingIndex < 2 ? 0 : boardingIndex;

  return (
    <>
      <ServiceAlerts alerts={trip.alerts} />
      <RowSection>
        {hiddenCount > 0 && (
          <ListRow
            label={`Show ${formatCount(hiddenCount, 'earlier stop')}`}
            trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <StopTimeline
          entries={entries.slice(hiddenCount)}
          color={describeTrip(network, operatorId, trip).badge.color}
          boardingIndex={boardingIndex - hiddenCount}
        />
      </RowSection>
    </>
  );
}

/** The upcoming stops of one trip, with their times. */
export function TripTimeline({
  operatorId,
  state,
}: {
  operatorId: OperatorId;
  state: TripState;
}): ReactElement {
  switch (state.status) {
    case 'loading':
      return <RowSkeletons label="Loading stop times" count={3} />;
    case 'ended':
      return <PanelNote>This trip has ended.</PanelNote>;
    case 'unavailable':
      return <ArrivalsUnavailable onRetry={state.retry} />;
    case 'available':
      return <TripStops operatorId={operatorId} trip={state.trip} />;
  }
}
