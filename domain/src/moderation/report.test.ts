import { describe, expect, it } from 'vitest';

import { buildReport } from '../testing/community-builders';
import { countReportReasons, groupReportsByTarget } from './report';

describe('groupReportsByTarget', () => {
  it('puts the most reported target first', () => {
    const reports = ['a', 'b', 'b'].map((targetId) => buildReport({ targetId }));
    expect(groupReportsByTarget(reports)).toMatchObject([{ targetId: 'b' }, { targetId: 'a' }]);
  });

  it('separates a post and an event that share an id', () => {
    const reports = [buildReport({ targetType: 'post' }), buildReport({ targetType: 'event' })];
    expect(groupReportsByTarget(reports)).toHaveLength(2);
  });
});

describe('countReportReasons', () => {
  it('lists the given reasons, the most frequent first', () => {
    const reports = (['spam', 'unsafe', 'unsafe'] as const).map((reason) =>
      buildReport({ reason }),
    );
    expect(countReportReasons(reports)).toEqual([
      { reason: 'unsafe', count: 2 },
      { reason: 'spam', count: 1 },
    ]);
  });
});
