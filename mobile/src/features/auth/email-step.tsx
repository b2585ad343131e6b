import { emailSchema } from '@yacht-delivery/contract';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApiFailure } from '../../sync/api/api-result.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { SendFailureBanner } from './send-failure-banner.tsx';
import { BrandBar, SignInHero } from './sign-in-hero.tsx';

interface EmailStepProps {
  initialEmail: string;
  expiredSession: { email: string; unsentCount: number } | null;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, expiredSession, onContinue }: EmailStepProps) {
  const { t } = useTranslation(['auth', 'common']);
  const runtime = useRuntime();
  const [text, setText] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [isSending, runAction] = usePendingAction();
  const email = emailSchema.safeParse(text).data;

  function changeText(nextText: string) {
    setText(nextText);
    setIsMalformed(false);
    setFailure(null);
  }

  async function sendCode() {
    setIsMalformed(!email);
    setFailure(null);
    if (!email) return;
    const result = await runtime.requestLoginCode(email);
    if (result.outcome === 'accepted') onContinue(email);
    else setFailure(result);
  }

  return (
    <Screen
      hasTopInset={false}
      header={<BrandBar />}
      contentStyle={styles.content}
      footerVariant="plain"
      footer={
        <Button
          label={failure ? t('common:retry') : t('sendCode')}
          isBusy={isSending}
          onPress={() => runAction(sendCode)}
          style={styles.button}
        />
      }
    >
      <SignInHero />
      <View style={styles.form}>
        {expiredSession ? (
          <ExpiredSessionIntro {...expiredSession} />
        ) : (
          <Intro title={t('headline')} message={t('intro')} />
        )}
        {failure && email && (
          <SendFailureBanner failure={failure} onEnterCode={() => onContinue(email)} />
        )}
        <TextField
          label={t('email')}
          icon={Mail}
          value={text}
          error={isMalformed ? t('invalidEmail') : null}
          onChangeText={changeText}
          onSubmitEditing={() => runAction(sendCode)}
          inputMode="email"
          enterKeyHint="send"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
    </Screen>
  );
}

function Intro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

function ExpiredSessionIntro({ email, unsentCount }: { email: string; unsentCount: number }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <Intro title={t('expired.title')} message={t('expired.message')} />
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={ShieldCheck}
          title={t('expired.unsent', { count: unsentCount })}
          message={t('expired.signInAs', { email })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: 0 },
  form: { gap: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xl },
  intro: { gap: SPACING.sm },
  button: { marginHorizontal: SPACING.sm },
});
