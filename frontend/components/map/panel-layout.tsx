import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { formatDataAge } from '@quadhop/domain/map/departure-text';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapModel } from '../../hooks/map/use-map-model';
import { useServerNow } from '../../hooks/map/use-server-clock';
import { useAnnouncement } from '../../hooks/use-announcement';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Divider } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { useScreenInsets } from '../ui/screen-insets';

const SUBTITLE_PROPS = {
  variant: 'footnote',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.5,
} as const;

export function PanelScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useScreenInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    >
      <View style={[styles.content, { paddingBottom: insets.tabBar }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

/** A component of its own, so that only this text re-renders every second. */
function DataAge({ updatedAt }: { updatedAt: Date }): ReactElement {
  const now = useServerNow(SECOND_MS);
  return (
    <AppText {...SUBTITLE_PROPS} style={styles.dataAge}>
      {formatDataAge(updatedAt, now)}
    </AppText>
  );
}

interface PanelProps {
  title: string;
  subtitle?: string;
  /** Adds the age of live data to `subtitle`. */
  updatedAt?: Date;
  leading?: ReactNode;
  /** One icon button, beside the button that leaves the panel. */
  action?: ReactNode;
  children: ReactNode;
}

/** A fixed header above scrolling content. */
export function Panel({
  title,
  subtitle,
  updatedAt,
  leading,
  action,
  children,
}: PanelProps): ReactElement {
  const { canGoBack, actions } = useMapModel();
  useAnnouncement(title);
  return (
    <>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <View style={styles.subtitles}>
            {subtitle ? (
              <AppText {...SUBTITLE_PROPS} style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
            {updatedAt && <DataAge updatedAt={updatedAt} />}
          </View>
        </View>
        <View style={styles.buttons}>
          {action}
          <IconButton
            label={canGoBack ? 'Back' : 'Close'}
            icon={canGoBack ? 'arrow-back' : 'close'}
            onPress={actions.goBack}
          />
        </View>
      </View>
      <PanelScrollView>{children}</PanelScrollView>
    </>
  );
}

/** Rows under an optional heading, each below a divider. Without rows it renders nothing. */
export function RowSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {title ? <SectionLabel title={title} /> : null}
      {rows.map((row) => (
        <Fragment key={(row as ReactElement).key}>
          <Divider />
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" role="heading" style={styles.sectionLabel}>
      {title}
    </AppText>
  );
}

/** Removes the top padding of an empty or error state, so that it fits in a half-open sheet. */
export function PanelState({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.state}>{children}</View>;
}

export function PanelNote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, marginRight: -SPACING.sm },
  subtitles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  subtitle: { flexShrink: 1 },
  // Wide enough for two digits, so that the header does not reflow as the seconds pass.
  dataAge: { minWidth: 106 },
  state: { marginTop: -SPACING.xl },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  sectionLabel: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  note: { paddingVertical: SPACING.sm },
});
