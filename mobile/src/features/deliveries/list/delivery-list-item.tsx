import CheckCheck from 'lucide-react-native/icons/check-check';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon-tile.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { ActiveTripCard } from './active-trip-card.tsx';
import type { ListItem } from './create-list-items.ts';
import { DeliveryRow } from './delivery-row.tsx';

const SUMMARY_TILE_SIZE = 60;

export function DeliveryListItem({ item, nowMs }: { item: ListItem; nowMs: number }) {
  const { t } = useTranslation('deliveries');
  switch (item.type) {
    case 'trip':
      return <ActiveTripCard delivery={item.delivery} nowMs={nowMs} />;
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeader
            title={t(`list.${item.group}`)}
            detail={item.moreCount > 0 ? t('list.more', { count: item.moreCount }) : undefined}
          />
        </View>
      );
    case 'daySummary':
      return <DaySummary deliveredCount={item.deliveredCount} />;
    case 'delivery': {
      const { delivery, isFirst, isLast } = item;
      return <DeliveryRow delivery={delivery} nowMs={nowMs} isFirst={isFirst} isLast={isLast} />;
    }
  }
}

function DaySummary({ deliveredCount }: { deliveredCount: number }) {
  const { t } = useTranslation('deliveries');
  return (
    <ListCard>
      {deliveredCount > 0 ? (
        <ListRow
          leading={<IconTile icon={CheckCheck} tone="success" size={SUMMARY_TILE_SIZE} />}
          title={t('list.allDone')}
          subtitle={t('list.deliveredCount', { count: deliveredCount })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Sun} tone="neutral" size={SUMMARY_TILE_SIZE} />}
          title={t('list.nothingToday')}
          subtitle={t('list.nothingTodayHint')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.md } });
