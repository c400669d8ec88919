import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '@quadhop/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReasonOption } from '../../components/moderation/reason-option';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/card';
import { FieldError } from '../../components/ui/field-error';
import { ScrollScreen } from '../../components/ui/screen';
import { TextField } from '../../components/ui/text-field';
import { useReport } from '../../hooks/moderation/use-report';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useOverlays } from '../../hooks/use-overlays';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactElement {
  const { targetType } = route.params;
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const report = useReport(route.params);
  const markSaved = useDiscardGuard(details.trim() !== '');
  const { showToast } = useOverlays();

  async function sendReport(): Promise<void> {
    if (!selectedReason || !(await report.run(selectedReason, details))) return;
    showToast('Thanks. A moderator will take a look.');
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <FieldError message={report.errorMessage} />
      <Button
        label="Send report"
        isDisabled={selectedReason === null}
        isPending={report.isPending}
        onPress={() => void sendReport()}
      />
    </>
  );

  return (
    <ScrollScreen title={`Report ${targetType}`} exit="close" footer={footer}>
      <View style={styles.introduction}>
        <AppText variant="largeTitle" role="heading">
          What’s wrong with it?
        </AppText>
        <AppText color="textSecondary">
          {`Only moderators see your report. The ${targetType === 'post' ? 'author' : 'host'} is never told who sent it.`}
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Reason">
        <RowGroup>
          {REPORT_REASONS.map((reason) => (
            <ReasonOption
              key={reason}
              reason={reason}
              isSelected={reason === selectedReason}
              onSelect={() => setSelectedReason(reason)}
            />
          ))}
        </RowGroup>
      </View>
      <TextField
        label="Details (optional)"
        placeholder="Anything that helps a moderator decide"
        multiline
        maxLength={MAX_REPORT_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
        style={styles.details}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
  details: { minHeight: 96 },
});
