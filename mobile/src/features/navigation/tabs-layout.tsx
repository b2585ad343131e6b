import { Tabs } from 'expo-router/js-tabs';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../ui/theme.ts';
import { useAccount } from '../runtime/use-account.ts';
import { useStoreSelector } from '../runtime/use-store.ts';
import { groupLinks } from '../stores/group-links.ts';
import { FirstTabRedirect } from './first-tab-redirect.tsx';
import { TabBar } from './tab-bar.tsx';

export function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { links, outboxSummary } = useAccount();
  const inviteCount = useStoreSelector(links, (value) => groupLinks(value ?? []).invites.length);
  const failedCount = useStoreSelector(outboxSummary, (summary) => summary.failedCount);
  return (
    <>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen
          name="index"
          options={{
            title: t('tabs.deliveries'),
            tabBarIcon: ({ color, size }) => <Package color={color} size={size} />,
          }}
        />
        <Tabs.Screen
          name="stores"
          options={{
            title: t('tabs.stores'),
            tabBarIcon: ({ color, size }) => <Store color={color} size={size} />,
            tabBarBadge: inviteCount,
            tabBarAccessibilityLabel: t('tabs.storesLabel', { count: inviteCount }),
          }}
        />
        <Tabs.Screen
          name="settings"
          options={{
            title: t('tabs.settings'),
            tabBarIcon: ({ color, size }) => <Settings color={color} size={size} />,
            tabBarBadge: failedCount,
            tabBarBadgeStyle: { backgroundColor: colors.danger },
            tabBarAccessibilityLabel: t('tabs.settingsLabel', { count: failedCount }),
          }}
        />
      </Tabs>
      <FirstTabRedirect />
    </>
  );
}
