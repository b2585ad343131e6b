import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Counts down from its mount, so a new `key` restarts it. */
export function ResendButton({ isBusy, onPress }: ResendButtonProps) {
  const { t } = useTranslation('auth');
  const nowMs = useCurrentTimeMs(1000);
  const [startMs] = useState(nowMs);
  const seconds = RESEND_DELAY_SECONDS - Math.round(Math.abs(nowMs - startMs) / 1000);
  const isWaiting = seconds > 0;
  return (
    <Button
      label={isWaiting ? t('resendIn', { seconds }) : t('resend')}
      variant="plain"
      size="compact"
      isDisabled={isWaiting}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
