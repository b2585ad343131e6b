import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { BackButton } from '../../ui/back-button.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { insertEmailBreak } from '../../ui/insert-email-break.ts';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { DURATION_MS, SPACING } from '../../ui/tokens.ts';
import { useAndroidBack } from '../../ui/use-android-back.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { CodeInput } from './code-input.tsx';
import { ResendButton } from './resend-button.tsx';
import { SendFailureBanner } from './send-failure-banner.tsx';
import { useCodeForm } from './use-code-form.ts';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('auth');
  const form = useCodeForm(email);
  const isCodeUnusable = form.error?.isCodeUnusable ?? false;
  useAndroidBack(true, onBack);
  useAnnouncement(t('codeTitle'));

  return (
    <Screen
      header={
        <View style={styles.header}>
          <BackButton onPress={onBack} />
        </View>
      }
      footerVariant="plain"
      footer={
        <Button
          label={t(isCodeUnusable ? 'resend' : 'signIn')}
          isBusy={isCodeUnusable ? form.isResending : form.isSigningIn}
          onPress={isCodeUnusable ? form.resendCode : form.submitCode}
          style={styles.inset}
        />
      }
    >
      <Animated.View
        entering={FadeInRight.duration(DURATION_MS.medium)}
        style={[styles.form, styles.inset]}
      >
        <View style={styles.intro}>
          <Text role="heading" variant="display">
            {t('codeTitle')}
          </Text>
          <Text color="textMuted">
            {`${t('codeSentTo')}\n`}
            <Text variant="headline">{insertEmailBreak(email)}</Text>
          </Text>
        </View>
        <CodeInput
          label={t('code')}
          code={form.code}
          isInvalid={form.error !== null}
          onChangeCode={form.changeCode}
        />
        {form.error ? (
          <FieldError message={form.error.message} />
        ) : (
          <Text variant="secondary" color="textMuted">
            {t(form.resendCount > 0 ? 'resentHint' : 'codeHint')}
          </Text>
        )}
        {form.sendFailure && <SendFailureBanner failure={form.sendFailure} />}
        {!isCodeUnusable && (
          <ResendButton
            key={form.resendCount}
            isBusy={form.isResending}
            onPress={form.resendCode}
          />
        )}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  form: { gap: SPACING.lg, paddingTop: SPACING.md },
  intro: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  inset: { marginHorizontal: SPACING.sm },
});
