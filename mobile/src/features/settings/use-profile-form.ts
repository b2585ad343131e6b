import { useRouter, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ApiFailure } from '../../sync/api/api-result.ts';
import { announceMessage } from '../../ui/use-announcement.ts';
import { usePendingAction } from '../../ui/use-pending-action.ts';
import { useAccount } from '../runtime/use-account.ts';
import {
  getProfileTexts,
  parseProfile,
  type ProfileErrors,
  type ProfileField,
} from './parse-profile.ts';

/** The state and actions of the profile screen. Leaving with unsaved text asks first. */
export function useProfileForm() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const account = useAccount();
  const [initialTexts] = useState(() => getProfileTexts(account.driver.get()));
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState<ProfileErrors>({});
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isSaving, runAction] = usePendingAction();
  const hasChanges = JSON.stringify(texts) !== JSON.stringify(initialTexts);
  const allowRemoval = usePreventRemove(hasChanges && !isLeaving, () => setIsDiscardOpen(true));

  function leaveScreen() {
    setIsDiscardOpen(false);
    setIsLeaving(true);
    allowRemoval();
    router.back();
  }

  async function saveProfile() {
    const parsed = parseProfile(texts);
    setErrors(parsed.errors);
    setFailure(null);
    if (!parsed.profile) return;
    const result = await account.updateProfile(parsed.profile);
    if (result.outcome !== 'accepted') {
      // The banner is above the first field, which the open keyboard can scroll out of view.
      Keyboard.dismiss();
      setFailure(result);
      return;
    }
    announceMessage(t('profile.saved'));
    leaveScreen();
  }

  function getFieldProps(field: ProfileField) {
    const error = errors[field];
    return {
      label: t(`profile.${field}`),
      value: texts[field],
      error: error && t(`profile.errors.${error.key}`, { maxLength: error.maxLength }),
      onChangeText: (text: string) => {
        setTexts((previous) => ({ ...previous, [field]: text }));
        setErrors((previous) => ({ ...previous, [field]: undefined }));
      },
    };
  }

  return {
    failure,
    isSaving,
    isDiscardOpen,
    getFieldProps,
    leaveScreen,
    saveProfile: () => runAction(saveProfile),
    keepEditing: () => setIsDiscardOpen(false),
  };
}
