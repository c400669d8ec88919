import type { InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { App } from '../app';
import type { RootRoutes, TabRoutes } from '../navigation/routes';
import type { Services } from '../services/services';

interface StartRoute {
  tab?: keyof TabRoutes;
  /** A stack screen above the tabs. */
  screen?: keyof RootRoutes;
  /** For `screen`, or for `tab` when there is no `screen`. */
  params?: object;
}

function getInitialState({ tab = 'Events', screen, params }: StartRoute): InitialState {
  const tabsRoute = {
    name: 'Tabs',
    state: { routes: [{ name: tab, params: screen ? undefined : params }] },
  };
  return { routes: screen ? [tabsRoute, { name: screen, params }] : [tabsRoute] };
}

/** Advances the fake clock, and applies the promises and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app. Rendering again with the same `services` simulates a cold start. */
export async function renderApp(services: Services, startRoute: StartRoute = {}): Promise<void> {
  render(<App services={services} initialState={getInitialState(startRoute)} />);
  await advanceTime(0);
  await advanceTime(0);
}
