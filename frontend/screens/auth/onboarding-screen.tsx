import { useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { LocationCard } from '../../components/auth/location-card';
import { RolePicker } from '../../components/auth/role-picker';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { FieldError } from '../../components/ui/field-error';
import { Screen, ScreenFooter } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { TextField } from '../../components/ui/text-field';
import { useOnboardingForm } from '../../hooks/auth/use-onboarding-form';
import { useMember } from '../../hooks/use-member';
import { SPACING } from '../../styles/tokens';

export function OnboardingScreen(): ReactElement {
  const insets = useScreenInsets();
  const { email } = useMember();
  const scrollRef = useRef<ScrollView>(null);
  const form = useOnboardingForm(function showFieldErrors() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  });
  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <AppText variant="display" role="heading">
            Welcome to Quadhop
          </AppText>
          <AppText color="textSecondary">
            You’re in as <AppText>{email}</AppText>. Other members see only your name, on your
            events and posts.
          </AppText>
        </View>
        <TextField
          label="Your name"
          icon="person-outline"
          placeholder="What people call you"
          value={form.nameText}
          onChangeText={form.setNameText}
          error={form.nameError}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <RolePicker selectedRole={form.role} onSelect={form.setRole} error={form.roleError} />
        <LocationCard />
        <Button
          label="Use a different address"
          variant="plain"
          size="small"
          onPress={form.signOut}
        />
      </ScrollView>
      <ScreenFooter>
        <FieldError message={form.submitError} />
        <Button label="Continue" onPress={form.submit} isPending={form.isPending} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.gutter },
  introduction: { gap: SPACING.sm },
});
