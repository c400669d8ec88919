import type { MapSelection } from '@quadhop/domain/map/selection';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { MapTabParams } from '../../navigation/map-screens';

export const SHEET_POSITIONS = ['collapsed', 'half', 'full'] as const;
export type SheetPosition = (typeof SHEET_POSITIONS)[number];

export interface SheetActions {
  /** Shows `selection` and forgets the panels before it. */
  open(selection: MapSelection): void;
  /** Shows `selection`, from which Back returns to the current panel. */
  push(selection: MapSelection): void;
  replace(selection: MapSelection): void;
  goBack(): void;
  setPosition(position: SheetPosition): void;
}

export interface MapSelectionState {
  selection: MapSelection | null;
  canGoBack: boolean;
  position: SheetPosition;
  /** These functions never change. */
  actions: SheetActions;
}

function getLinkedSelections({ eventId, venueId, trip }: MapTabParams = {}): MapSelection[] {
  if (eventId) return [{ kind: 'events', eventIds: [eventId] }];
  if (venueId) return [{ kind: 'venue', venueId }];
  return trip ? [trip] : [];
}

/** Holds the sheet's history of panels and its position. New route `params` open their panel. */
export function useMapSelection(params: MapTabParams | undefined): MapSelectionState {
  const [history, setHistory] = useState(() => getLinkedSelections(params));
  const [position, setPosition] = useState<SheetPosition>('half');

  const [handledParams, setHandledParams] = useState(params);
  if (params && params !== handledParams) {
    setHandledParams(params);
    setHistory(getLinkedSelections(params));
    setPosition('half');
  }

  const actions = useMemo((): SheetActions => {
    function updateHistory(update: (previous: MapSelection[]) => MapSelection[]): void {
      Keyboard.dismiss();
      setHistory(update);
      setPosition('half');
    }
    return {
      open: (selection) => updateHistory(() => [selection]),
      push: (selection) => updateHistory((previous) => [...previous, selection]),
      replace: (selection) => setHistory((previous) => [...previous.slice(0, -1), selection]),
      goBack: () => updateHistory((previous) => previous.slice(0, -1)),
      setPosition,
    };
  }, []);

  const handlesBackButton = history.length > 0 || position === 'full';
  useFocusEffect(
    useCallback(() => {
      if (!handlesBackButton) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        actions.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [handlesBackButton, actions]),
  );

  return { selection: history.at(-1) ?? null, canGoBack: history.length > 1, position, actions };
}
