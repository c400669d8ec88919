import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { MapSelection } from '@quadhop/domain/map/selection';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ReduceMotion, type SharedValue } from 'react-native-reanimated';

import { useMapModel } from '../../hooks/map/use-map-model';
import { SHEET_POSITIONS } from '../../hooks/map/use-map-selection';
import { useIsReducedMotion } from '../../hooks/use-device';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { Touchable } from '../ui/touchable';
import { HomePanel } from './panels/home-panel';
import { EventsPanel, RoutesPanel, VenuesPanel } from './panels/list-panels';
import { RoutePanel } from './panels/route-panel';
import { StopPanel } from './panels/stop-panel';
import { TripPanel } from './panels/trip-panel';
import { VehiclePanel } from './panels/vehicle-panel';
import { VenuePanel } from './panels/venue-panel';
import type { SheetHeights } from './sheet-heights';

/** Without it, the sheet takes horizontal drags from the chip rows on Android. */
const VERTICAL_DRAG_THRESHOLDS: [number, number] = [-8, 8];

function SelectionPanel({ selection }: { selection: MapSelection }): ReactElement {
  switch (selection.kind) {
    case 'stop':
      return <StopPanel />;
    case 'trip':
      return <TripPanel selection={selection} />;
    case 'vehicle':
      return <VehiclePanel selection={selection} />;
    case 'route':
      return <RoutePanel selection={selection} />;
    case 'venue':
      return <VenuePanel venueId={selection.venueId} />;
    case 'routes':
      return <RoutesPanel />;
    case 'venues':
      return <VenuesPanel venueIds={selection.venueIds} />;
    case 'events':
      return <EventsPanel eventIds={selection.eventIds} />;
  }
}

/** A button as well as a handle, for members who cannot drag. */
function SheetHandle(): ReactElement {
  const styles = useStyles();
  const { position, actions } = useMapModel();
  const isFull = position === 'full';
  return (
    <Touchable
      label={isFull ? 'Show more of the map' : 'Expand the sheet'}
      hitSlop={SPACING.md}
      onPress={() => actions.setPosition(isFull ? 'half' : 'full')}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  );
}

/** The library's own background announces itself as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

interface MapSheetProps {
  heights: SheetHeights;
  /** Receives the distance from the top of the screen to the sheet, as it moves. */
  animatedTop: SharedValue<number>;
}

export function MapSheet({ heights, animatedTop }: MapSheetProps): ReactElement {
  const styles = useStyles();
  const { selection, position, actions } = useMapModel();
  const isReducedMotion = useIsReducedMotion();
  const [searchText, setSearchText] = useState('');
  const snapPoints = useMemo(() => SHEET_POSITIONS.map((name) => heights[name]), [heights]);

  function handleChange(index: number): void {
    const nextPosition = SHEET_POSITIONS[index] ?? 'half';
    if (nextPosition !== 'full') Keyboard.dismiss();
    actions.setPosition(nextPosition);
  }

  return (
    <BottomSheet
      index={SHEET_POSITIONS.indexOf(position)}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      activeOffsetY={VERTICAL_DRAG_THRESHOLDS}
      animatedPosition={animatedTop}
      overrideReduceMotion={isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never}
      // By default the sheet is one accessible element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      onChange={handleChange}
    >
      <View testID="map-sheet" onAccessibilityEscape={actions.goBack} style={styles.content}>
        {selection ? (
          <SelectionPanel key={JSON.stringify(selection)} selection={selection} />
        ) : (
          <HomePanel searchText={searchText} onSearchTextChange={setSearchText} />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  content: { flex: 1 },
}));
