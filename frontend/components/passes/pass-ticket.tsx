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
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Skeleton } from '../ui/skeleton';
import { MovePassPrompt } from './move-pass-prompt';
import { PassQrCode } from './pass-qr-code';
import { PASS_STATUS_STYLES } from './pass-status-styles';
import { ActiveBadge, StatusPanel } from './pass-status-views';
import { Ticket, TicketHeading } from './ticket';

/** A used or revoked pass keeps a small code, so that the door can confirm its status. */
const INACTIVE_CODE_SIZE = 208;

interface PassTicketProps {
  pass: Pass;
  /** Null when the event is hidden or deleted. */
  event: CampusEvent | null;
  codeSize: number;
}

function CodeNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed" size={13} fixedColor={FIXED_COLORS.onTealSecondary} />
      <AppText variant="footnote" isCentered style={styles.noteText}>
        Holds no personal information · Works offline
      </AppText>
    </View>
  );
}

export function PassTicket({ pass, event, codeSize }: PassTicketProps): ReactElement {
  const now = useNow();
  const { openUrl } = useLinks();
  const code = usePassCode(pass);
  const status = getPassStatus(pass, event);
  const hint = getPassHint(pass, event, now);
  const stub = event && <TicketHeading event={event} now={now} />;
  useFullBrightness(status === 'active' && Boolean(code));
  useAnnouncement(`Pass status: ${PASS_STATUS_STYLES[status].label}`);

  if (status !== 'active' || !event) {
    return (
      <Ticket stub={stub}>
        <StatusPanel status={status} hint={hint} />
        {code ? <PassQrCode code={code} size={INACTIVE_CODE_SIZE} /> : null}
      </Ticket>
    );
  }

  const isImported = event.sourceType === 'imported';
  return (
    <>
      <Ticket stub={stub}>
        {code === undefined && <Skeleton width={codeSize} height={codeSize} radius={RADII.input} />}
        {code ? <PassQrCode code={code} size={codeSize} /> : null}
        <ActiveBadge />
        {code === null && <MovePassPrompt event={event} />}
        {(code !== null || isImported) && (
          <AppText variant="footnote" color="textSecondary" isCentered style={styles.hint}>
            {hint}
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
      {code ? <CodeNote /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.md },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1, color: FIXED_COLORS.onTealSecondary },
});
