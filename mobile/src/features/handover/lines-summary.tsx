import { hasDiscrepancy, type ProofLine } from '@yacht-delivery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/card.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { LineRow } from './line-row.tsx';

/** What the recipient signs for: a count of the lines as ordered, then each discrepancy. */
export function LinesSummary({ lines, onEdit }: { lines: ProofLine[]; onEdit: () => void }) {
  const { t } = useTranslation('handover');
  const { formatNumber } = useFormatter();
  const discrepancies = lines.filter(hasDiscrepancy);
  const count = lines.length - discrepancies.length;
  const title =
    count > 0
      ? t('lines.asOrdered', { count, formattedCount: formatNumber(count) })
      : t('lines.noneAsOrdered');
  return (
    <ListCard>
      <ListRow
        title={title}
        leading={
          count > 0 ? (
            <Icon icon={CircleCheck} color="success" />
          ) : (
            <Icon icon={ClipboardList} color="textMuted" />
          )
        }
        trailing={
          <Text variant="secondary" weight="semibold" color="primary">
            {t('lines.change')}
          </Text>
        }
        accessibilityLabel={`${title}. ${t('lines.changeLabel')}`}
        onPress={onEdit}
      />
      {discrepancies.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
    </ListCard>
  );
}
