import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Pass } from '@quadhop/domain/passes/pass';
import { getPassStatus } from '@quadhop/domain/passes/pass-status';
import { getPassHint } from '@quadhop/domain/passes/pass-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFullBrightness } from '../../hooks/passes/use-display';
import { usePassCode } from '../../hooks/passes/use-pass-code';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLinks } from '../../hooks/use-links';
import { useNow } from '../../hooks/use-now';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/skeleton';
import { MovePassPrompt } from './move-pass-prompt';
import { PassQrCode } from './pass-qr-code';
import { PASS_STATUS_STYLES } from './pass-status-styles';
import { Ticket, TicketHeading } from './ticket';

function StatusBadge({ status }: { status: Pass['status'] }): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = PASS_STATUS_STYLES[status];
  useAnnouncement(`Pass status: ${label}`);
  return (
    <View role="status" style={[styles.badge, { backgroundColor: colors[`${tone}Subtle`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="headline" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

interface PassTicketProps {
  pass: Pass;
  /** Null when the event is hidden or deleted. */
  event: CampusEvent | null;
  codeSize: number;
}

export function PassTicket({ pass, event, codeSize }: PassTicketProps): ReactElement {
  const now = useNow();
  const { openUrl } = useLinks();
  const code = usePassCode(pass);
  const status = getPassStatus(pass, event);
  const isMovable = code === null && status === 'active';
  const isImported = event?.sourceType === 'imported';
  useFullBrightness(Boolean(code));

  return (
    <Ticket stub={event && <TicketHeading event={event} now={now} />}>
      {code === undefined && <Skeleton width={codeSize} height={codeSize} radius={RADII.input} />}
      {code ? <PassQrCode code={code} size={codeSize} /> : null}
      {isMovable && event && <MovePassPrompt event={event} />}
      <StatusBadge status={status} />
      {(!isMovable || isImported) && (
        <AppText variant="footnote" color="textSecondary" isCentered style={styles.hint}>
          {getPassHint(pass, event, now)}
        </AppText>
      )}
      {isImported && (
        <Button
          label="View source"
          icon="link-outline"
          variant="secondary"
          size="small"
          onPress={() => openUrl(event.sourceUrl)}
        />
      )}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.tag,
  },
  hint: { paddingHorizontal: SPACING.md },
});
