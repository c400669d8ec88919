import { groupReportsByTarget } from '@quadhop/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ClubRequestsSection,
  HiddenSection,
  RecordSection,
  ReportsSection,
} from '../../components/moderation/moderation-sections';
import { OfflineBanner } from '../../components/ui/banner';
import { Chip, ChipRow } from '../../components/ui/chip';
import { EmptyState } from '../../components/ui/empty-state';
import { ScreenHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import {
  useOpenReports,
  useVerificationRequests,
} from '../../hooks/moderation/use-moderation-data';
import { useMember } from '../../hooks/use-member';
import { SPACING } from '../../styles/tokens';

const SECTIONS = [
  { name: 'Reports', Component: ReportsSection },
  { name: 'Clubs', Component: ClubRequestsSection },
  { name: 'Hidden', Component: HiddenSection },
  { name: 'Record', Component: RecordSection },
] as const;
type Section = (typeof SECTIONS)[number];

function ModerationQueues(): ReactElement {
  const [selectedSection, setSelectedSection] = useState<Section>(SECTIONS[0]);
  const reports = useOpenReports();
  const openCounts: Partial<Record<Section['name'], number>> = {
    Reports: groupReportsByTarget(reports.data ?? []).length,
    Clubs: useVerificationRequests().data?.length,
  };
  return (
    <>
      <OfflineBanner source={reports} detail="Reconnect to decide." style={styles.banner} />
      <View role="radiogroup" aria-label="Section" style={styles.sections}>
        <ChipRow>
          {SECTIONS.map((section) => (
            <Chip
              key={section.name}
              role="radio"
              label={[section.name, openCounts[section.name]].filter(Boolean).join(' · ')}
              isSelected={section === selectedSection}
              onPress={() => setSelectedSection(section)}
            />
          ))}
        </ChipRow>
      </View>
      <selectedSection.Component />
    </>
  );
}

export function ModerationScreen(): ReactElement {
  const { isModerator } = useMember();
  return (
    <Screen>
      <ScreenHeader title="Moderation" />
      {isModerator ? (
        <ModerationQueues />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="Moderators only"
          message="To flag something, choose Report on the post or event."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
  sections: { marginBottom: SPACING.sm },
});
