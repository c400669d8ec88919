import * as z from 'zod';

import { storedDateSchema } from '../schemas';

export const MAX_REPORT_DETAILS_LENGTH = 500;

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'misleading',
  'unsafe',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Inappropriate content',
  misleading: 'False or misleading',
  unsafe: 'Unsafe or illegal',
  other: 'Something else',
};

export const contentTypeSchema = z.enum(['post', 'event']);
export type ContentType = z.infer<typeof contentTypeSchema>;

/** A post or an event, as reports and moderators refer to it. */
export interface ContentTarget {
  targetType: ContentType;
  targetId: string;
}

/** `reports/{id}`: one member's report of one target. */
export const reportSchema = z.object({
  id: z.string(),
  targetType: contentTypeSchema,
  targetId: z.string(),
  /** Null after the reporter deletes their account. */
  reporterId: z.string().nullable(),
  reason: reportReasonSchema,
  details: z.string(),
  status: z.enum(['open', 'resolved']),
  createdAt: storedDateSchema,
});
export type Report = z.infer<typeof reportSchema>;

export interface ReportGroup extends ContentTarget {
  reports: Report[];
}

export function getTargetKey({ targetType, targetId }: ContentTarget): string {
  return `${targetType}/${targetId}`;
}

/** Returns one group per target: the most reported first, then in the order of `reports`. */
export function groupReportsByTarget(reports: Report[]): ReportGroup[] {
  const groupsByKey = new Map<string, ReportGroup>();
  for (const report of reports) {
    const { targetType, targetId } = report;
    const group = groupsByKey.get(getTargetKey(report)) ?? { targetType, targetId, reports: [] };
    group.reports.push(report);
    groupsByKey.set(getTargetKey(report), group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) => second.reports.length - first.reports.length,
  );
}

export function countReportReasons(reports: Report[]): { reason: ReportReason; count: number }[] {
  return REPORT_REASONS.map((reason) => ({
    reason,
    count: reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
