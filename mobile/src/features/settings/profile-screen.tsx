import CarFront from 'lucide-react-native/icons/car-front';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { getRequestErrorKey } from '../../i18n/get-request-error-key.ts';
import { BackHeader } from '../../ui/back-header.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { InlineIcon } from '../../ui/icon.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { useProfileForm } from './use-profile-form.ts';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export function ProfileScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const email = useStoreSelector(useAccount().driver, (driver) => driver?.email);
  const form = useProfileForm();
  return (
    <Screen
      header={<BackHeader title={t('profile.title')} subtitle={email} />}
      contentStyle={styles.content}
      footer={
        <Button label={t('profile.save')} isBusy={form.isSaving} onPress={form.saveProfile} />
      }
    >
      {form.failure && (
        <Banner
          tone="danger"
          icon={CloudOff}
          title={t('profile.saveFailed')}
          message={t(getRequestErrorKey(form.failure))}
        />
      )}
      <TextField
        {...form.getFieldProps('displayName')}
        {...NEXT_FIELD_PROPS}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        {...form.getFieldProps('phone')}
        {...NEXT_FIELD_PROPS}
        icon={Phone}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        {...form.getFieldProps('numberPlate')}
        icon={CarFront}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.saveProfile}
      />
      <Card style={styles.note}>
        <InlineIcon icon={Eye} color="textMuted" />
        <Text variant="secondary" color="textMuted">
          {t('profile.visibility')}
        </Text>
      </Card>
      <ConfirmSheet
        isOpen={form.isDiscardOpen}
        title={t('profile.discardTitle')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        isDestructive
        onConfirm={form.leaveScreen}
        onClose={form.keepEditing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
  note: { flexDirection: 'row', marginTop: SPACING.sm },
});
