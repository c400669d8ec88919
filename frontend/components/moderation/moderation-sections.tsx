import { getTargetKey, groupReportsByTarget } from '@quadhop/domain/moderation/report';
import type { ReactElement } from 'react';

import {
  useHiddenEvents,
  useHiddenPosts,
  useModerationRecord,
  useOpenReports,
  useVerificationRequests,
} from '../../hooks/moderation/use-moderation-data';
import { HiddenContentCard } from './hidden-content-card';
import { ModerationList } from './moderation-list';
import { RecordRow } from './record-row';
import { ReportCard } from './report-card';
import { VerificationRequestCard } from './verification-request-card';

export function ReportsSection(): ReactElement {
  const reports = useOpenReports();
  return (
    <ModerationList
      sources={[reports]}
      items={groupReportsByTarget(reports.data ?? [])}
      getKey={(group) => getTargetKey(group)}
      renderItem={(group) => <ReportCard group={group} />}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: 'No open reports',
        message: 'When a member reports a post or an event, it appears here.',
      }}
    />
  );
}

export function ClubRequestsSection(): ReactElement {
  const requests = useVerificationRequests();
  return (
    <ModerationList
      sources={[requests]}
      items={requests.data ?? []}
      getKey={(club) => club.id}
      renderItem={(club) => <VerificationRequestCard club={club} />}
      emptyState={{
        icon: 'ribbon-outline',
        title: 'No requests',
        message:
          'Groups that ask for the badge appear here. To withdraw one, open the club’s page.',
      }}
    />
  );
}

export function HiddenSection(): ReactElement {
  const events = useHiddenEvents();
  const posts = useHiddenPosts();
  return (
    <ModerationList
      sources={[events, posts]}
      items={[...(events.data ?? []), ...(posts.data ?? [])].sort(
        (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
      )}
      getKey={(content) => `${'authorId' in content ? 'post' : 'event'}/${content.id}`}
      renderItem={(content) => <HiddenContentCard content={content} />}
      emptyState={{
        icon: 'eye-outline',
        title: 'Nothing is hidden',
        message: 'Hidden posts and events wait here, in case they should be restored.',
      }}
    />
  );
}

export function RecordSection(): ReactElement {
  const actions = useModerationRecord();
  return (
    <ModerationList
      sources={[actions]}
      items={actions.data ?? []}
      getKey={(action) => action.id}
      renderItem={(action) => <RecordRow action={action} />}
      emptyState={{
        icon: 'time-outline',
        title: 'No decisions yet',
        message: 'Every decision is listed here, with who made it and when.',
      }}
    />
  );
}
