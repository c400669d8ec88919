import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Post } from '@quadhop/domain/feed/post';
import type { ReactElement } from 'react';

import { useDecisions } from '../../hooks/moderation/use-decisions';
import { ContentPreview } from './content-preview';
import { DecisionCard } from './decision-card';

export function HiddenContentCard({ content }: { content: Post | CampusEvent }): ReactElement {
  const { moderateContent, isPending } = useDecisions();
  const targetType = 'authorId' in content ? 'post' : 'event';
  return (
    <DecisionCard
      isPending={isPending}
      options={[
        {
          label: `Restore ${targetType}`,
          variant: 'secondary',
          onPress: () => moderateContent({ targetType, targetId: content.id }, 'restore'),
        },
      ]}
    >
      <ContentPreview content={content} />
    </DecisionCard>
  );
}
