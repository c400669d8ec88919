import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/use-device';
import { SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { Card } from '../ui/card';

export interface DecisionOption {
  label: string;
  variant: 'primary' | 'secondary' | 'danger';
  onPress(): Promise<unknown>;
}

interface DecisionCardProps {
  options: DecisionOption[];
  isPending: boolean;
  children: ReactNode;
}

/** Something to review, above the decisions that are open. */
export function DecisionCard({ options, isPending, children }: DecisionCardProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View role="article">
      <Card style={styles.card}>
        {children}
        <View style={styles.options}>
          {options.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              size="small"
              isDisabled={isPending || !isOnline}
              onPress={() => void onPress()}
              style={styles.option}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  option: { flexGrow: 1, minWidth: '45%' },
});
