import { buildEvent, buildVenue } from '@quadhop/domain/testing/builders';
import { getPointNorth } from '@quadhop/domain/testing/map-builders';
import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Venue } from '@quadhop/domain/venues/venue';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createMapFixture,
  getMapProps,
  getMarkerIds,
  pressControl,
  pressMarker,
  renderMap,
} from '../../testing/map-fixture';

const PUBLISHED_HOURS = {
  hours: [{ day: 5, open: '08:00', close: '22:00' }],
  hoursSource: 'https://library.example/hours',
};

async function openVenue(overrides: Partial<Venue>, events: CampusEvent[] = []) {
  const fixture = createMapFixture({}, { documents: { venues: [buildVenue(overrides)], events } });
  await renderMap(fixture);
  await pressMarker(fixture, 'venue:green-library');
  return fixture;
}

describe('a venue', () => {
  it.each([
    ['null hours', {}],
    ['expired hours', { ...PUBLISHED_HOURS, hoursValidThrough: '2027-01-14' }],
  ])('with %s shows no open state', async (_, overrides) => {
    await openVenue(overrides);

    expect(screen.getByText('Hours not published')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
  });

  it('with hours shows its open state and the week', async () => {
    await openVenue(PUBLISHED_HOURS);

    expect(screen.getByText('Open until 10 PM')).toBeOnTheScreen();
    expect(screen.getByText('8 AM – 10 PM')).toBeOnTheScreen();
    expect(screen.getAllByText('Closed')).toHaveLength(6);
  });

  it('links the source of its hours', async () => {
    const { services } = await openVenue(PUBLISHED_HOURS);

    await pressControl('link', 'View source for these hours');

    expect(services.system.openUrl).toHaveBeenCalledWith(PUBLISHED_HOURS.hoursSource);
  });

  it('lists only its own events', async () => {
    await openVenue({}, [
      buildEvent({ id: 'here', title: 'Rare books tour', venueId: 'green-library' }),
      buildEvent({ id: 'elsewhere', title: 'Lawn movie' }),
    ]);

    expect(screen.getByText('Rare books tour')).toBeOnTheScreen();
    expect(screen.queryByText('Lawn movie')).toBeNull();
  });

  it('opens from the venueId parameter', async () => {
    const venue = buildVenue(getPointNorth(3000));
    const fixture = createMapFixture({}, { documents: { venues: [venue] } });

    await renderMap(fixture, { venueId: venue.id });

    expect(screen.getByRole('heading', { name: venue.name })).toBeOnTheScreen();
    expect(getMapProps(fixture).camera).toMatchObject(getPointNorth(3000));
  });

  it('says so when the venueId parameter names no venue', async () => {
    await renderMap(createMapFixture(), { venueId: 'removed' });

    expect(screen.getByText('This venue is no longer listed.')).toBeOnTheScreen();
  });
});

describe('events', () => {
  const events = [
    buildEvent({ id: 'tonight' }),
    buildEvent({ id: 'ended', startAt: new Date('2027-01-15T09:00:00-08:00') }),
    buildEvent({ id: 'unlocated', lat: null, lng: null }),
    buildEvent({ id: 'tomorrow', startAt: new Date('2027-01-16T09:00:00-08:00') }),
    buildEvent({ id: 'june', title: 'Commencement', startAt: new Date('2027-06-13T16:00:00Z') }),
  ];

  it("pins only today's remaining events", async () => {
    const fixture = createMapFixture({}, { documents: { events } });

    await renderMap(fixture);

    const pins = getMapProps(fixture).markers.filter(({ id }) => id.startsWith('event:'));
    expect(pins).toMatchObject([{ id: 'event:tonight', icon: 'event-music' }]);
  });

  it('opens an event from its pin', async () => {
    const fixture = createMapFixture({}, { documents: { events } });
    await renderMap(fixture);
    await pressMarker(fixture, 'event:tonight');

    await pressControl('button', /^Jazz Under the Oaks/);

    expect(screen.getByRole('heading', { name: 'Get there' })).toBeOnTheScreen();
  });

  describe('that last all day', () => {
    const exhibition = buildEvent({
      id: 'exhibition',
      title: 'Early maps',
      isAllDay: true,
      startAt: new Date('2027-01-15T00:00:00-08:00'),
      endAt: new Date('2027-01-16T00:00:00-08:00'),
    });
    const documents = { events: [exhibition, buildEvent({ id: 'tonight' })] };
    const expectedTitles = ['Jazz Under the Oaks', 'Early maps'];
    const getTitles = () =>
      screen.getAllByText(/^(Jazz Under|Early maps)/).map((text) => text.props.children);

    it("come last in today's list", async () => {
      await renderMap(createMapFixture({}, { documents }));
      fireEvent(screen.getByLabelText('Search stops, routes and venues'), 'focus');

      await pressControl('button', 'Today’s events');

      expect(getTitles()).toEqual(expectedTitles);
    });

    it("come last in a pin's list", async () => {
      const fixture = createMapFixture({}, { documents });
      await renderMap(fixture);

      await pressMarker(fixture, 'event:tonight');

      expect(getTitles()).toEqual(expectedTitles);
    });
  });

  it('pins a later event that the eventId parameter names', async () => {
    const fixture = createMapFixture({}, { documents: { events } });

    await renderMap(fixture, { eventId: 'june' });

    expect(screen.getByText('Commencement')).toBeOnTheScreen();
    expect(getMarkerIds(fixture)).toContain('event:june');
  });
});
