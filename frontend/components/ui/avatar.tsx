import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant={size > 48 ? 'title' : 'label'} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

export function VerifiedBadge(): ReactElement {
  return (
    <View accessible role="img" aria-label="Verified club">
      <Icon name="checkmark-circle" size={16} color="brand" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    borderRadius: RADII.pill,
    backgroundColor: colors.brandSubtle,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
