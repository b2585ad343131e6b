import type { SellerLink } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { useAccount } from '../runtime/use-account.ts';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { groupLinks } from './group-links.ts';
import { InviteCard } from './invite-card.tsx';
import { ActiveLinkRow, RequestRow } from './link-row.tsx';

/** Keeps an address of typical length on one line. */
const MAX_EMAIL_FONT_SCALE = 1.5;

interface LinkSectionsProps {
  links: readonly SellerLink[];
  onSelect: (linkId: string) => void;
}

export function LinkSections({ links, onSelect }: LinkSectionsProps) {
  const { t } = useTranslation('stores');
  const nowMs = useCurrentTimeMs();
  const { invites, active, requests } = groupLinks(links);

  if (invites.length + active.length + requests.length === 0) return <NoStores />;
  return (
    <>
      {invites.length > 0 && <SectionHeader title={t('sections.invites')} />}
      {invites.map((link) => (
        <InviteCard key={link.id} link={link} nowMs={nowMs} />
      ))}
      {active.length > 0 && (
        <>
          <SectionHeader title={t('sections.active')} />
          <ListCard>
            {active.map((link) => (
              <ActiveLinkRow key={link.id} link={link} onPress={() => onSelect(link.id)} />
            ))}
          </ListCard>
        </>
      )}
      {requests.length > 0 && (
        <>
          <SectionHeader title={t('sections.requests')} />
          <ListCard>
            {requests.map((link) => (
              <RequestRow
                key={link.id}
                link={link}
                nowMs={nowMs}
                onPress={() => onSelect(link.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

function NoStores() {
  const { t } = useTranslation('stores');
  const email = useStoreSelector(useAccount().driver, (driver) => driver?.email);
  return (
    <EmptyState title={t('empty')}>
      <View style={{ alignSelf: 'stretch' }}>
        <Text variant="secondary" color="textMuted" align="center">
          {t('inviteAddress')}
        </Text>
        <Text
          variant="secondary"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}
          selectable
        >
          {email}
        </Text>
      </View>
    </EmptyState>
  );
}
