import { isFinalState, type SellerLink } from '@yacht-delivery/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { StatusPill } from '../../ui/status-pill.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { StoreAvatar } from './store-avatar.tsx';

interface LinkRowProps {
  link: SellerLink;
  nowMs: number;
  onPress: () => void;
}

export function ActiveLinkRow({ link, onPress }: Omit<LinkRowProps, 'nowMs'>) {
  const { t } = useTranslation('stores');
  const openCount = useStoreSelector(
    useAccount().deliveries,
    (deliveries) =>
      [...deliveries.values()].filter(
        ({ sellerId, state }) => sellerId === link.sellerId && !isFinalState(state),
      ).length,
  );
  return (
    <ListRow
      leading={<StoreAvatar storeName={link.storeName} tone="primary" />}
      title={link.storeName}
      subtitle={t('openDeliveries', { count: openCount })}
      trailing={<StatusPill tone="success" icon={Check} label={t('status.active')} />}
      onPress={onPress}
    />
  );
}

export function RequestRow({ link, nowMs, onPress }: LinkRowProps) {
  const { t } = useTranslation('stores');
  const day = useFormatter().formatDayPhrase(link.updatedAt, nowMs);
  const isPending = link.status === 'pending';
  return (
    <ListRow
      leading={<StoreAvatar storeName={link.storeName} tone="neutral" />}
      title={link.storeName}
      subtitle={t(isPending ? 'sent' : 'answered', { day })}
      trailing={
        isPending ? (
          <StatusPill tone="warning" icon={Clock} label={t('status.pending')} />
        ) : (
          <StatusPill tone="neutral" icon={X} label={t('status.declined')} />
        )
      }
      onPress={onPress}
    />
  );
}
