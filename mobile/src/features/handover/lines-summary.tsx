import { hasDiscrepancy, type ProofLine } from '@yacht-delivery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../ui/card.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { LineRow } from './line-row.tsx';

interface LinesSummaryProps {
  lines: ProofLine[];
  /** Lists every line, and not only the discrepancies. */
  isItemized?: boolean;
  onEdit: () => void;
}

/** The first row gives both counts, so that a discrepancy below the fold cannot go unnoticed. */
export function LinesSummary({ lines, isItemized = false, onEdit }: LinesSummaryProps) {
  const { t } = useTranslation('handover');
  const { formatNumber } = useFormatter();
  const discrepancies = lines.filter(hasDiscrepancy);
  const isComplete = discrepancies.length === 0;
  const count = lines.length - discrepancies.length;
  const title = t(isComplete ? 'lines.asOrdered' : 'lines.partlyAsOrdered', {
    count,
    formattedCount: formatNumber(count),
    total: formatNumber(lines.length),
  });
  return (
    <ListCard>
      <Pressable
        aria-label={`${title}. ${t('lines.changeLabel')}`}
        onPress={() => onEdit()}
        style={styles.row}
      >
        {isComplete && !isItemized ? (
          <Icon icon={CircleCheck} color="success" />
        ) : (
          <Icon icon={ClipboardList} color="textMuted" />
        )}
        <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Text variant="secondary" weight="semibold" color="primary" maxFontSizeMultiplier={1.4}>
          {t('lines.change')}
        </Text>
      </Pressable>
      {(isItemized ? lines : discrepancies).map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
