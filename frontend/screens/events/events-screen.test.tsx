import { AppError } from '@quadhop/domain/errors/app-error';
import { buildEvent, buildImportedEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@quadhop/domain/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as distanceText from '../../hooks/use-distance-text';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const JAZZ = buildEvent({ id: 'jazz', lat: 37.43, rsvpCount: 64 });
const TALK = buildImportedEvent({
  id: 'talk',
  title: 'How Cities Move',
  vibe: 'talk',
  startAt: addMilliseconds(TEST_NOW, DAY_MS),
});

async function renderEvents(events = [JAZZ, TALK], options = {}) {
  const services = createTestServices({ documents: { events }, ...options });
  await renderApp(services);
  return services;
}

function buildManyEvents(count) {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ id: `event-${index}`, title: `Concert ${index}` }),
  );
}

describe('cards', () => {
  it('shows title, time, venue, distance, source and attendance', async () => {
    await renderEvents();
    const name =
      'Jazz Under the Oaks, 8:00 – 10:00 PM, Frost Amphitheater, 5 min walk, Member, 64 going';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows unknown attendance for an imported event', async () => {
    await renderEvents([TALK]);
    expect(screen.getByText('Attendance unknown')).toBeOnTheScreen();
  });

  it('opens the detail screen', async () => {
    await renderEvents();
    fireEvent.press(screen.getByRole('button', { name: /How Cities Move/ }));
    expect(await screen.findByRole('heading', { name: 'How Cities Move' })).toBeOnTheScreen();
  });

  it('shows the host their own hidden event', async () => {
    await renderEvents([buildEvent({ hostId: 'member', status: 'hidden' })]);
    expect(screen.getByText('Hidden by moderator')).toBeOnTheScreen();
  });

  it('reveals all-day events when their row is pressed', async () => {
    await renderEvents([buildImportedEvent({ title: 'Map exhibition', isAllDay: true })]);
    fireEvent.press(screen.getByRole('button', { name: 'All day · 1 event' }));
    expect(screen.getByRole('button', { name: /^Map exhibition/ })).toBeOnTheScreen();
  });

  it('removes an event when the clock passes its end', async () => {
    await renderEvents();
    await advanceTime(4 * HOUR_MS);
    expect(screen.queryByText(JAZZ.title)).toBeNull();
  });

  it('lists an event later than eight days', async () => {
    await renderEvents([
      buildEvent({ title: 'Spring fair', startAt: addMilliseconds(TEST_NOW, 30 * DAY_MS) }),
    ]);
    expect(screen.getByText('Spring fair')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each(['Tonight', 'Music'])('lists only the events that match %s', async (name) => {
    await renderEvents();
    fireEvent.press(screen.getByRole('checkbox', { name }));
    expect([screen.queryByText(JAZZ.title), screen.queryByText(TALK.title)].map(Boolean)).toEqual([
      true,
      false,
    ]);
  });

  it('lists only the events that match the search text', async () => {
    await renderEvents();
    fireEvent.press(screen.getByRole('button', { name: 'Search' }));
    fireEvent.changeText(screen.getByLabelText('Search events'), 'cities');
    expect([screen.queryByText(JAZZ.title), screen.queryByText(TALK.title)].map(Boolean)).toEqual([
      false,
      true,
    ]);
  });

  it('restores the list with Clear filters', async () => {
    await renderEvents();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Sports' }));
    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
    expect(screen.getByText(JAZZ.title)).toBeOnTheScreen();
  });
});

describe('without location permission', () => {
  it('disables the distance chips', async () => {
    await renderEvents([JAZZ], { locationPermission: 'blocked' });
    expect(screen.getByRole('checkbox', { name: '5 min walk' })).toBeDisabled();
  });

  it('asks for location on the card', async () => {
    await renderEvents([JAZZ], { locationPermission: 'blocked' });
    expect(screen.getByText(/Enable location for distance/)).toBeOnTheScreen();
  });

  it('opens Settings when the prompt is blocked', async () => {
    const services = await renderEvents([JAZZ], { locationPermission: 'blocked' });
    fireEvent.press(screen.getByRole('button', { name: /Open Settings/ }));
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('shows distances once permission is granted', async () => {
    await renderEvents([JAZZ], { locationPermission: 'undetermined' });
    fireEvent.press(screen.getByRole('button', { name: /location\. Enable location/ }));
    expect(await screen.findByText(/5 min walk/)).toBeOnTheScreen();
  });
});

it('explains the disabled distance chips when no position arrives', async () => {
  const services = createTestServices({ documents: { events: [JAZZ] } });
  services.location.watchPosition = () => Promise.reject(new Error('location services are off'));
  await renderApp(services);
  await advanceTime(10_000);
  expect(screen.getByText(/Check that it’s turned on/)).toBeOnTheScreen();
});

describe('states', () => {
  it('offers Create event when there are no events', async () => {
    await renderEvents([]);
    expect(screen.getByRole('button', { name: 'Create event' })).toBeOnTheScreen();
  });

  it('keeps the list under the offline banner', async () => {
    const services = await renderEvents();
    await act(async () => services.setOnline(false));
    expect(screen.getByText('Offline · last updated 6:41 PM')).toBeOnTheScreen();
    expect(screen.getByText(JAZZ.title)).toBeOnTheScreen();
  });

  it('loads the list again with Try again', async () => {
    const services = await renderEvents();
    act(() =>
      services.database.failListeners('events', new AppError('permissionDenied', 'denied')),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText(JAZZ.title)).toBeOnTheScreen();
  });
});

describe('cost', () => {
  it.each([0, 4, 400])('starts at most 6 listeners and calls for %i events', async (eventCount) => {
    const services = await renderEvents(buildManyEvents(eventCount));
    expect(services.database.listeners.size + services.functions.calls.length).toBeLessThanOrEqual(
      6,
    );
  });

  it('re-renders one card for one RSVP', async () => {
    const events = buildManyEvents(5);
    const services = await renderEvents(events);
    // Each card calls this hook once per render.
    const useDistanceText = jest.spyOn(distanceText, 'useDistanceText');
    await act(async () =>
      services.database.setDocuments('events', [{ ...events[4], rsvpCount: 1 }]),
    );
    expect(useDistanceText.mock.calls.map(([event]) => event.id)).toEqual(['event-4']);
  });
});
