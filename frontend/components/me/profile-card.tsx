import { ROLE_LABELS } from '@quadhop/domain/accounts/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../hooks/use-member';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';
import { Touchable } from '../ui/touchable';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email, role, isModerator } = useMember();
  const name = displayName ?? email;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`Edit profile, ${name}`}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.row}
      >
        <Avatar name={name} size={60} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="title" style={styles.text}>
              {name}
            </AppText>
            <Icon name="create-outline" color="brand" />
          </View>
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email}
          </AppText>
          <View style={styles.tags}>
            {role && <Tag label={ROLE_LABELS[role]} icon="school-outline" />}
            {isModerator && <Tag label="Moderator" icon="shield-checkmark-outline" />}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
});
