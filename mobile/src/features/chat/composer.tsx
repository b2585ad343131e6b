import { LIMITS, type Delivery } from '@yacht-delivery/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useTheme } from '../../ui/theme.ts';
import { MAX_FONT_SCALE, SIZE, SPACING, TYPOGRAPHY } from '../../ui/tokens.ts';
import { useComposer } from './use-composer.ts';

const MIN_COUNTER_LENGTH = LIMITS.maxMessageLength * 0.9;

const QUICK_REPLY_KEYS = {
  berth: ['atGate', 'atBerth', 'needHelp'],
  tender: ['atGate', 'atLanding', 'needHelp'],
} as const;

export function Composer({ delivery, onQueued }: { delivery: Delivery; onQueued: () => void }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const composer = useComposer(delivery.id, onQueued);
  const { draft, length, excessLength, isValid } = composer;

  function getError(): string | null {
    if (excessLength > 0) return t('tooLong', { count: excessLength });
    if (length > 0 && !isValid) return t('invalidText');
    return composer.hasFailed ? t('saveFailed') : null;
  }
  const error = getError();

  return (
    <>
      {draft === '' && <QuickReplies delivery={delivery} onSelect={composer.sendQuickReply} />}
      {error ? <FieldError message={error} /> : null}
      {!error && length >= MIN_COUNTER_LENGTH && (
        <Text variant="caption" color="warning" align="right" isTabular>
          {t('length', { length, maxLength: LIMITS.maxMessageLength })}
        </Text>
      )}
      <View style={styles.inputRow}>
        {/* No maxLength: it counts UTF-16 units, and silently truncates pasted text. */}
        <TextInput
          aria-label={t('message')}
          placeholder={t('message')}
          value={draft}
          onChangeText={composer.setDraft}
          multiline
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          variant="primary"
          isDisabled={!isValid}
          onPress={composer.sendDraft}
        />
      </View>
    </>
  );
}

function QuickReplies({
  delivery,
  onSelect,
}: {
  delivery: Delivery;
  onSelect: (body: string) => void;
}) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const replies = QUICK_REPLY_KEYS[delivery.handoverType].map((key) => t(`quickReplies.${key}`));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.replyScroller}
      contentContainerStyle={styles.replies}
    >
      {replies.map((reply) => (
        <Chip key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  replyScroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  replies: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: SIZE.touchTarget / 2,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  },
}));
