import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { InlineIcon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import type { ChatEntry } from './create-chat-entries.ts';
import { FailedMessageActions } from './failed-message-actions.tsx';

const ROLE_COLORS = { driver: 'textMuted', crew: 'success', seller: 'warning' } as const;
const STATUS_ICONS = { sent: Check, queued: Clock, failed: CircleAlert };

interface MessageRowProps extends ChatEntry {
  timeZone: string;
  /** Set on the first message of a day. */
  dayLabel: string | null;
}

/** Its props are primitives, so a new message renders no earlier row again. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { id, senderRole, senderName, body, createdAt, status, failureCode, dayLabel } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const time = useFormatter().formatTime(createdAt, props.timeZone);
  const isOwn = senderRole === 'driver';
  const isFailed = status === 'failed';
  const sender = [t(`roles.${senderRole}`), isOwn ? t('you') : senderName]
    .filter(Boolean)
    .join(' · ');
  const statusLabel = isOwn && t(`statuses.${status}`);
  const detailColor = isFailed ? 'danger' : 'textMuted';

  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <Text role="heading" variant="caption" color="textMuted" align="center">
          {dayLabel}
        </Text>
      )}
      <View
        accessible
        aria-label={[sender, body, time, statusLabel].filter(Boolean).join(', ')}
        style={[styles.message, isOwn && styles.ownMessage]}
      >
        <Text variant="caption" color={ROLE_COLORS[senderRole]} numberOfLines={2}>
          {sender}
        </Text>
        <View style={[styles.bubble, isOwn ? styles.own : styles.other, isFailed && styles.failed]}>
          <Text selectable color={isOwn && !isFailed ? 'onPrimary' : 'text'}>
            {body}
          </Text>
        </View>
        <View style={styles.details}>
          <Text variant="caption" weight="regular" color={detailColor} isTabular>
            {isFailed ? `${time} · ${t('statuses.failed')}` : time}
          </Text>
          {isOwn && <InlineIcon icon={STATUS_ICONS[status]} color={detailColor} size={14} />}
        </View>
      </View>
      {failureCode !== null && <FailedMessageActions key={id} itemId={id} code={failureCode} />}
    </View>
  );
});

const TAIL_RADIUS = 6;

const useStyles = createStyles((colors) => ({
  row: { gap: SPACING.sm, paddingBottom: SPACING.md },
  message: { width: '84%', alignItems: 'flex-start', gap: SPACING.xs },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  other: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  failed: { backgroundColor: colors.dangerMuted },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
