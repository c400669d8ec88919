import {
  formatModerationAction,
  type ModerationAction,
} from '@quadhop/domain/moderation/moderation-action';
import type { ContentTarget } from '@quadhop/domain/moderation/report';
import { formatUpdateTime } from '@quadhop/domain/time/format-time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModeratedContent } from '../../hooks/moderation/use-moderation-data';
import { useDisplayName } from '../../hooks/use-directory';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { IconTile, type IconName } from '../ui/icon';

const DECISION_ICONS: Record<ModerationAction['decision'], IconName> = {
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  dismiss: 'checkmark-done-outline',
  verify: 'checkmark-circle-outline',
  decline: 'close-circle-outline',
  withdraw: 'remove-circle-outline',
};

function ContentExcerpt(target: ContentTarget): ReactElement {
  const content = useModeratedContent(target);
  let excerpt = content === null ? 'Since deleted' : '';
  if (content) excerpt = 'authorId' in content ? content.text : content.title;
  return <AppText numberOfLines={2}>{excerpt}</AppText>;
}

export function RecordRow({ action }: { action: ModerationAction }): ReactElement {
  const { decision, targetType, targetId, moderatorId, createdAt } = action;
  const moderatorName = useDisplayName(moderatorId) ?? 'A moderator';
  return (
    <Card style={styles.row}>
      <IconTile name={DECISION_ICONS[decision]} />
      <View style={styles.text}>
        <AppText variant="headline">{formatModerationAction(action)}</AppText>
        {targetType !== 'club' && <ContentExcerpt targetType={targetType} targetId={targetId} />}
        <AppText variant="footnote" color="textSecondary">
          {`${moderatorName} · ${formatUpdateTime(createdAt, useNow())}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
