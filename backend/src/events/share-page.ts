import { CAMPUS } from '@quadhop/domain/campus';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { formatAbsoluteSchedule } from '@quadhop/domain/hosting/format-schedule';
import { UNAVAILABLE_LINK_TEXTS } from '@quadhop/domain/hosting/share-link-text';
import { httpUrlSchema } from '@quadhop/domain/schemas';
import { escapeUTF8 as escapeHtml } from 'entities/escape';

import type { ServerContext } from '../platform/context';
import type { HttpResponse } from '../platform/http-endpoint';
import { getAppDownloadUrl, getAppLinkUrl, getShareUrl } from './share-config';
import { findShareTarget, type ShareTarget } from './share-link';
import { SHARE_PAGE_STYLES } from './share-page-styles';

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; img-src http: https:; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Cache-Control': 'no-cache',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

const HTTP_STATUSES = { published: 200, cancelled: 200, hidden: 410, unknown: 404 };

interface PageContent {
  /** The `<title>` and the link preview's title and description. */
  title: string;
  summary: string;
  imageUrl: string | null;
  bodyHtml: string;
}

function getEventContent(event: CampusEvent, isCancelled: boolean): PageContent {
  const schedule = `${formatAbsoluteSchedule(event)} (${CAMPUS.name} time)`;
  const imageUrl = httpUrlSchema.safeParse(event.flyerUrl).data ?? null;
  const heading = `<h1>${escapeHtml(event.title)}</h1>`;
  if (isCancelled) {
    const summary = `Was ${schedule}`;
    const bodyHtml = `<p class="overline">Cancelled</p>${heading}<p>${escapeHtml(summary)}</p>`;
    return { title: `Cancelled: ${event.title}`, summary, imageUrl, bodyHtml };
  }
  const bodyHtml = `<p class="overline">${escapeHtml(formatAbsoluteSchedule(event))}</p>${heading}
<p>Details and RSVP are in the app.</p>
<a class="button" href="${escapeHtml(getAppLinkUrl(event.shareSlug))}">Open in Quadhop</a>`;
  return { title: event.title, summary: schedule, imageUrl, bodyHtml };
}

function getPageContent({ status, event }: ShareTarget): PageContent {
  if (event) return getEventContent(event, status === 'cancelled');
  const { title, message: summary } = UNAVAILABLE_LINK_TEXTS[status];
  return { title, summary, imageUrl: null, bodyHtml: `<h1>${title}</h1><p>${summary}</p>` };
}

function renderPreviewTags(content: PageContent, event: CampusEvent | undefined): string {
  const properties = {
    'og:type': 'website',
    'og:site_name': 'Quadhop',
    'og:title': content.title,
    'og:description': content.summary,
    'og:url': event && getShareUrl(event.shareSlug),
    'og:image': content.imageUrl,
    'twitter:card': content.imageUrl ? 'summary_large_image' : 'summary',
  };
  return Object.entries(properties)
    .flatMap(([name, value]) =>
      value ? [`<meta property="${name}" content="${escapeHtml(value)}">`] : [],
    )
    .join('\n');
}

function renderPage(target: ShareTarget): string {
  const content = getPageContent(target);
  const coverHtml = content.imageUrl
    ? `<img src="${escapeHtml(content.imageUrl)}" alt="Event flyer">`
    : '<div class="cover"></div>';
  const downloadUrl = getAppDownloadUrl();
  const downloadHtml = downloadUrl ? `<a href="${escapeHtml(downloadUrl)}">Get the app</a>` : '';
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escapeHtml(content.title)} · Quadhop</title>
${renderPreviewTags(content, target.event)}
<style>${SHARE_PAGE_STYLES}</style>
</head>
<body>
<header>quadhop<span>.</span></header>
<main class="${target.status}">${coverHtml}<section>${content.bodyHtml}</section></main>
<footer>For ${CAMPUS.name} students, staff and affiliates. ${downloadHtml}</footer>
</body>
</html>`;
}

/** Anyone with the link can open the page, so it shows only the title, the time and the flyer. */
export async function getSharePage(
  shareSlug: string,
  context: ServerContext,
): Promise<HttpResponse> {
  const target = await findShareTarget(context, shareSlug);
  return { status: HTTP_STATUSES[target.status], headers: HEADERS, body: renderPage(target) };
}
