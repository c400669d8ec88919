import { buildEvent, buildImportedEvent } from '@quadhop/domain/testing/builders';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const PROFILES = [
  { id: 'host', displayName: 'Maya Chen' },
  { id: 'cohost', displayName: 'Leo Park' },
];

async function renderDetail(event, clubs = []) {
  const services = createTestServices({
    documents: { events: [event], profiles: PROFILES, clubs },
  });
  await renderApp(services, { screen: 'EventDetail', params: { eventId: event.id } });
  return services;
}

it('names the host', async () => {
  await renderDetail(buildEvent());
  expect(screen.getByText('Hosted by Maya Chen')).toBeOnTheScreen();
});

it('names a co-host', async () => {
  await renderDetail(buildEvent({ coHostIds: ['cohost'] }));
  expect(screen.getByText('with Leo Park')).toBeOnTheScreen();
});

it('shows the badge of a verified club', async () => {
  await renderDetail(buildEvent({ clubId: 'jazz' }), [buildClub({ id: 'jazz', verified: true })]);
  expect(screen.getByLabelText('Verified club')).toBeOnTheScreen();
});

it('names the member behind an unverified group', async () => {
  await renderDetail(buildEvent({ clubId: 'jazz' }), [
    buildClub({ id: 'jazz', name: 'Jazz Fans', verified: false }),
  ]);
  expect(screen.getByText('Hosted by Maya Chen for the group Jazz Fans')).toBeOnTheScreen();
});

it('opens the source of an imported event', async () => {
  const services = await renderDetail(buildImportedEvent());
  fireEvent.press(screen.getByRole('link', { name: 'View source' }));
  expect(services.system.openUrl).toHaveBeenCalledWith('https://calendar.example/event/1');
});

it('opens the song in Apple Music', async () => {
  const song = {
    catalogId: '1',
    title: 'Take Five',
    artist: 'Dave Brubeck',
    url: 'https://music.apple.com/song/1',
  };
  const services = await renderDetail(buildEvent({ song }));
  fireEvent.press(screen.getByRole('link', { name: /Take Five/ }));
  expect(services.system.openUrl).toHaveBeenCalledWith(song.url);
});

it('shares the event link', async () => {
  const event = buildEvent();
  const services = await renderDetail(event);
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(services.system.shareLink).toHaveBeenCalledWith({
    title: event.title,
    url: event.sourceUrl,
  });
});

it('opens the flyer full screen', async () => {
  await renderDetail(buildEvent({ flyerUrl: 'https://images.example/flyer.jpg' }));
  fireEvent.press(screen.getByRole('button', { name: 'View flyer' }));
  expect(await screen.findByLabelText('Flyer for Jazz Under the Oaks')).toBeOnTheScreen();
});

it('says that the end time is unknown', async () => {
  await renderDetail(buildImportedEvent({ isEndTimeKnown: false }));
  expect(screen.getByText('8:00 PM · End time unknown')).toBeOnTheScreen();
});

it('shows a cancellation live', async () => {
  const services = await renderDetail(buildEvent());
  await act(async () =>
    services.database.setDocuments('events', [buildEvent({ status: 'cancelled' })]),
  );
  expect(screen.getByText('This event was cancelled')).toBeOnTheScreen();
});

it('replaces a deleted event with an explanation', async () => {
  const services = await renderDetail(buildEvent());
  await act(async () => services.database.deleteDocument('events', 'event-1'));
  expect(screen.getByText('Event not available')).toBeOnTheScreen();
});
