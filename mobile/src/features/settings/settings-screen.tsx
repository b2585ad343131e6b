import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFailedItem } from '../../sync/outbox/outbox-summary.ts';
import { Card, ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { insertEmailBreak } from '../../ui/insert-email-break.ts';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStore } from '../runtime/use-store.ts';
import { AccountExitSheet, type AccountExit } from './account-exit-sheet.tsx';
import { FailedItemCard } from './failed-item-card.tsx';
import { OutboxCard } from './outbox-card.tsx';
import { PreferencesCard } from './preferences-card.tsx';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const [exit, setExit] = useState<AccountExit | null>(null);
  return (
    <Screen>
      <LargeTitle title={t('title')} />
      <ProfileCard />
      <FailedItems />
      <OutboxCard />
      <PreferencesCard />
      <ListCard>
        <ListRow icon={LogOut} title={t('signOut.action')} onPress={() => setExit('signOut')} />
        <ListRow
          icon={Trash2}
          title={t('deleteAccount.action')}
          isDestructive
          onPress={() => setExit('deleteAccount')}
        />
      </ListCard>
      {exit && <AccountExitSheet exit={exit} onClose={() => setExit(null)} />}
    </Screen>
  );
}

function ProfileCard() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const driver = useStore(useAccount().driver);
  if (!driver) return null;
  const email = insertEmailBreak(driver.email);
  return (
    <Card style={{ paddingVertical: SPACING.xs }}>
      <ListRow
        leading={<IconTile icon={User} shape="circle" />}
        title={driver.displayName || email}
        subtitle={driver.displayName ? email : t('profile.prompt')}
        hasChevron
        onPress={() => router.push('/profile')}
      />
    </Card>
  );
}

function FailedItems() {
  const items = useStore(useAccount().outboxItems);
  return items.filter(isFailedItem).map((item) => <FailedItemCard key={item.id} item={item} />);
}
