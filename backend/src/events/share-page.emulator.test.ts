import type { CampusEvent } from '@quadhop/domain/events/event';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { beforeEach, expect, it } from 'vitest';

import type { HttpResponse } from '../platform/http-endpoint';
import type { ServerContext } from '../platform/context';
import { createTestContext, storeDocument } from '../testing/emulator-project';
import { resolveShareLink } from './share-link';
import { getSharePage } from './share-page';
import { stubHostingEnvironment } from './testing/hosting-fixtures';

const shareSlug = 'slug-event-1';

let context: ServerContext;

beforeEach(() => {
  stubHostingEnvironment();
  context = createTestContext();
});

async function getPageOf(overrides: Partial<CampusEvent>): Promise<HttpResponse> {
  await storeDocument(context, 'events', buildEvent(overrides));
  return getSharePage(shareSlug, context);
}

it.each([
  '<meta property="og:title" content="Jazz Under the Oaks">',
  '<meta property="og:description" content="Fri, Jan 15 · 8:00 – 10:00 PM (Stanford time)">',
  '<meta property="og:image" content="https://images.example/flyer.jpg">',
  '<meta name="robots" content="noindex, nofollow">',
  'href="quadhop://e/slug-event-1"',
])('contains %s for a published event', async (expectedHtml) => {
  const { body } = await getPageOf({ flyerUrl: 'https://images.example/flyer.jpg' });
  expect(body).toContain(expectedHtml);
});

it('omits the venue, description and host', async () => {
  const { body } = await getPageOf({
    venueText: 'SECRET',
    description: 'SECRET',
    hostId: 'SECRET',
  });
  expect(body).not.toContain('SECRET');
});

it('escapes HTML and quotes in the title', async () => {
  const { body } = await getPageOf({ title: '"><script>alert(1)</script>\n\'s' });
  expect(body).toContain('content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;\n&apos;s"');
  expect(body).not.toContain('<script');
});

it('marks a cancelled event in the link preview', async () => {
  const { body } = await getPageOf({ status: 'cancelled' });
  expect(body).toContain('content="Cancelled: Jazz Under the Oaks"');
});

it('shows nothing of a hidden event', async () => {
  const page = await getPageOf({
    status: 'hidden',
    title: 'SECRET',
    flyerUrl: 'https://a.example/SECRET',
  });
  expect(page.status).toBe(410);
  expect(page.body).not.toContain('SECRET');
});

it.each(['missing', '', '%3Cb%3E'])('answers 404 for the slug %j', async (slug) => {
  expect((await getSharePage(slug, context)).status).toBe(404);
});

it.each([
  ['published', { status: 'published', eventId: 'event-1' }],
  ['cancelled', { status: 'cancelled', eventId: 'event-1', title: 'Jazz Under the Oaks' }],
  ['hidden', { status: 'hidden' }],
  ['draft', { status: 'unknown' }],
] as const)('resolves the link of a %s event', async (status, expectedResponse) => {
  await storeDocument(context, 'events', buildEvent({ status }));
  expect(await resolveShareLink({ shareSlug }, context)).toEqual(expectedResponse);
});
