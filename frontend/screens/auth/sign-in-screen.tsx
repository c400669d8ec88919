import { CAMPUS } from '@quadhop/domain/campus';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CoverFan } from '../../components/auth/cover-fan';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { LightStatusBar } from '../../components/ui/light-status-bar';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { TextField } from '../../components/ui/text-field';
import { Wordmark } from '../../components/ui/wordmark';
import { useSignInForm } from '../../hooks/auth/use-sign-in-form';
import { useIsKeyboardVisible } from '../../hooks/use-keyboard';
import type { AuthRoutes } from '../../navigation/auth-routes';
import { createThemedStyles } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, 'SignIn'>): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef<ScrollView>(null);
  const form = useSignInForm((email) => navigation.navigate('CodeEntry', { email }));

  function keepFormInView(): void {
    if (isKeyboardVisible || form.errorMessage) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <LightStatusBar />
      <View style={[styles.ground, { paddingTop: insets.top }]}>
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onLayout={keepFormInView}
          onContentSizeChange={keepFormInView}
          contentContainerStyle={styles.content}
        >
          <View style={styles.hero}>
            {!isKeyboardVisible && <CoverFan />}
            <Wordmark />
          </View>
          <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}>
            <View style={styles.introduction}>
              <AppText variant="largeTitle" role="heading">
                What’s on,{'\n'}and how to get there.
              </AppText>
              <AppText color="textSecondary">
                For students, staff and affiliates. We’ll e-mail you a six-digit code.
              </AppText>
            </View>
            <TextField
              label="University e-mail"
              icon="mail-outline"
              placeholder={`you@${CAMPUS.name.toLowerCase()}.edu`}
              value={form.emailText}
              onChangeText={form.setEmailText}
              onSubmitEditing={form.submit}
              error={form.errorMessage}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            <Button label="Send code" onPress={form.submit} isPending={form.isPending} />
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: FIXED_COLORS.teal },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.lg,
    overflow: 'hidden',
  },
  sheet: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  introduction: { gap: SPACING.sm },
}));
