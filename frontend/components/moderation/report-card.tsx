import { formatCount } from '@quadhop/domain/format-count';
import {
  countReportReasons,
  REPORT_REASON_LABELS,
  type ReportGroup,
} from '@quadhop/domain/moderation/report';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDecisions } from '../../hooks/moderation/use-decisions';
import { useModeratedContent } from '../../hooks/moderation/use-moderation-data';
import { createThemedStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';
import { ContentPreview } from './content-preview';
import { DecisionCard, type DecisionOption } from './decision-card';

export function ReportCard({ group }: { group: ReportGroup }): ReactElement {
  const styles = useStyles();
  const { targetType, reports } = group;
  const content = useModeratedContent(group);
  const { moderateContent, isPending } = useDecisions();

  const options: DecisionOption[] = [
    { label: 'Dismiss', variant: 'secondary', onPress: () => moderateContent(group, 'dismiss') },
  ];
  if (content && content.status !== 'hidden') {
    const onPress = (): Promise<boolean> => moderateContent(group, 'hide');
    options.push({ label: `Hide ${targetType}`, variant: 'danger', onPress });
  }

  return (
    <DecisionCard options={options} isPending={isPending}>
      <ContentPreview content={content} />
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.reasons}>
        <Icon name="flag" size={15} color="danger" />
        <AppText variant="label" color="danger">
          {formatCount(reports.length, 'report')}
        </AppText>
        {countReportReasons(reports).map(({ reason, count }) => (
          <Tag
            key={reason}
            tone="danger"
            label={`${REPORT_REASON_LABELS[reason]}${count > 1 ? ` × ${count}` : ''}`}
          />
        ))}
      </View>
      {reports
        .filter(({ details }) => details !== '')
        .map(({ id, details }) => (
          <AppText key={id} variant="footnote" color="textSecondary" style={styles.details}>
            {`“${details}”`}
          </AppText>
        ))}
    </DecisionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { marginVertical: SPACING.xs },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  details: { paddingLeft: SPACING.sm, borderLeftWidth: 2, borderLeftColor: colors.border },
}));
