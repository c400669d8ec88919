import type { ServiceAlert } from '@quadhop/domain/transit/snapshot';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { SourceLink } from './source-links';

/** Collapsed to two lines at first, so that the departures below it stay in view. */
function ServiceAlertCard({ alert }: { alert: ServiceAlert }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <Touchable
        label={`Service alert: ${alert.title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="warning-outline" size={18} color="warning" />
        <AppText
          variant="label"
          color="warning"
          numberOfLines={isExpanded ? undefined : 2}
          style={styles.title}
        >
          {alert.title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="warning" />
      </Touchable>
      {isExpanded && alert.description !== '' && (
        <AppText variant="footnote" style={styles.description}>
          {alert.description}
        </AppText>
      )}
      {isExpanded && alert.url && <SourceLink text="More about this alert" url={alert.url} />}
    </View>
  );
}

export function ServiceAlerts({ alerts }: { alerts: ServiceAlert[] }): ReactElement[] {
  return alerts.map((alert) => <ServiceAlertCard key={alert.id} alert={alert} />);
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.warningSubtle,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  description: { paddingBottom: SPACING.md },
}));
