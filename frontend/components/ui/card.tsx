import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII, SHADOWS, SPACING } from '../../styles/tokens';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.rowGroup, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  rowGroup: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
