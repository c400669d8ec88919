import { OPERATORS, type OperatorId } from '@quadhop/domain/transit/operators';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinks } from '../../hooks/use-links';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export const VENUE_ATTRIBUTION = {
  text: 'Venue locations © OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

export function SourceLink({ text, url }: { text: string; url: string }): ReactElement {
  const { openUrl } = useLinks();
  return (
    <Touchable role="link" label={text} onPress={() => openUrl(url)} style={styles.link}>
      <AppText variant="footnote" color="brand" style={styles.text}>
        {text}
      </AppText>
      <Icon name="open-outline" size={14} color="brand" />
    </Touchable>
  );
}

export function OperatorAttribution({ operatorIds }: { operatorIds: OperatorId[] }): ReactElement {
  const attributions = new Set(operatorIds.map((id) => OPERATORS[id].attribution));
  return (
    <View>
      {[...attributions].map((attribution) => (
        <SourceLink key={attribution.url} {...attribution} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
