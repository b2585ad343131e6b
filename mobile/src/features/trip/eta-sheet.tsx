import type { Delivery } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { announceMessage } from '../../ui/use-announcement.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCommand } from '../runtime/use-command.ts';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { useIsOnline } from '../runtime/use-is-online.ts';
import { SaveFailedSheet } from './save-failed-sheet.tsx';

const ETA_MINUTES = [5, 10, 20, 30, 60];

export function EtaSheet({ delivery, onClose }: { delivery: Delivery; onClose: () => void }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const account = useAccount();
  const { haptics } = useDevice();
  const { formatTime } = useFormatter();
  const nowMs = useCurrentTimeMs(5000);
  const isOnline = useIsOnline();
  const command = useCommand();
  const formatEta = (minutes: number) => formatTime(nowMs + minutes * 60_000, delivery.timeZone);

  async function sendEta(minutes: number) {
    await account.sendEta(delivery.id, minutes);
    haptics.play('selection');
    announceMessage(t('actions.eta', { time: formatEta(minutes) }));
    onClose();
  }

  if (command.hasFailed) return <SaveFailedSheet action="eta" onClose={onClose} />;
  return (
    <Sheet
      title={t('eta.title')}
      message={t(isOnline ? 'eta.message' : 'eta.offlineMessage')}
      onClose={onClose}
    >
      <View style={styles.options}>
        {ETA_MINUTES.map((minutes) => (
          <Pressable
            key={minutes}
            aria-label={t('eta.option', { minutes })}
            onPress={() => command.run(() => sendEta(minutes))}
            style={styles.option}
          >
            <Text variant="display" color="primary" isTabular>
              {minutes}
              <Text variant="headline" color="primary">{`\u00A0${t('eta.unit')}`}</Text>
            </Text>
            <Text variant="secondary" color="textMuted" isTabular>
              {formatEta(minutes)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryMuted,
  },
}));
