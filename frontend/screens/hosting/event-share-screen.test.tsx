import { buildEvent } from '@quadhop/domain/testing/builders';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

const event = buildEvent({ hostId: 'member', flyerUrl: 'https://media.example/image' });

let services: TestServices;

beforeEach(async () => {
  services = createTestServices({ documents: { events: [event] } });
  await renderApp(services, { screen: 'EventShare', params: { eventId: event.id } });
});

it('shares the link', async () => {
  await pressButton('Share link');
  expect(services.system.shareLink).toHaveBeenCalledWith({
    title: event.title,
    url: event.sourceUrl,
  });
});

it('copies the link', async () => {
  await pressButton('Copy link');
  expect(services.system.copyText).toHaveBeenCalledWith(event.sourceUrl);
});

it('shares the flyer as a file', async () => {
  await pressButton('Share the flyer');
  expect(services.shareImage).toHaveBeenCalledWith(event.flyerUrl);
});
