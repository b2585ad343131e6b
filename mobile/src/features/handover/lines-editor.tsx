import { FlashList } from '@shopify/flash-list';
import { shallowEqual } from '@xstate/react';
import type { ProofLine } from '@yacht-delivery/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { searchItems } from '../deliveries/search-items.ts';
import { useAccount } from '../runtime/use-account.ts';
import { LineRow } from './line-row.tsx';
import { LineSheet } from './line-sheet.tsx';
import { StepScreen, StepTitle, type StepFrame } from './step-screen.tsx';
import { useDraft, useDraftLines } from './use-draft.ts';

const MIN_SEARCHABLE_LINE_COUNT = 12;

export function LinesEditor({ frame }: { frame: StepFrame }) {
  const { delivery } = frame;
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const account = useAccount();
  const lines = useDraftLines(delivery);
  const isSigned = useDraft(delivery.id, (draft) => Boolean(draft?.signature));
  const [query, setQuery] = useState('');
  // It holds the lines as they were at the tap, so that a seller's edit cannot shift the index.
  const [selection, setSelection] = useState<{ lines: ProofLine[]; line: ProofLine } | null>(null);
  const matches = searchItems(lines, query, (line) => [line.name]);

  function saveLine(editedLine: ProofLine) {
    if (selection && !shallowEqual(editedLine, selection.line)) {
      const nextLines = selection.lines.map((line) =>
        line === selection.line ? editedLine : line,
      );
      void account.setLines(delivery.id, nextLines);
    }
    setSelection(null);
  }

  const header = (
    <View style={styles.header}>
      <StepTitle title={t('lines.title')} hint={t(isSigned ? 'lines.signedHint' : 'lines.hint')} />
      {lines.length >= MIN_SEARCHABLE_LINE_COUNT && (
        <TextField
          label={t('lines.search')}
          placeholder={t('lines.search')}
          isLabelHidden
          icon={Search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
    </View>
  );

  return (
    <StepScreen frame={frame} footer={<Button label={t('lines.done')} onPress={frame.onBack} />}>
      <FlashList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        style={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="secondary" color="textMuted" align="center">
            {t('lines.noMatch')}
          </Text>
        }
        renderItem={({ item: line }) => (
          <Pressable
            onPress={() => {
              Keyboard.dismiss();
              setSelection({ lines, line });
            }}
            style={[styles.row, line.reason && styles.discrepancy]}
          >
            <LineRow line={line} />
            <Icon icon={ChevronRight} color="textMuted" size={18} />
          </Pressable>
        )}
      />
      {selection && (
        <LineSheet line={selection.line} onSave={saveLine} onClose={() => setSelection(null)} />
      )}
    </StepScreen>
  );
}

const useStyles = createStyles((colors) => ({
  // Cancels the bottom padding of StepScreen, so that rows scroll up to the footer's edge.
  list: { marginBottom: -SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  discrepancy: { backgroundColor: colors.warningMuted },
}));
