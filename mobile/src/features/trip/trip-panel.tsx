import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';
import { getDeliveryPath } from '../deliveries/get-delivery-path.ts';
import { PanelHandle } from './panel-handle.tsx';
import { TripEndActions } from './trip-end-actions.tsx';
import { TripHeading } from './trip-heading.tsx';
import { TripNotices } from './trip-notices.tsx';
import { TripTools } from './trip-tools.tsx';

/** Below this height, at the default text size, only Hand over stays pinned and the rest scrolls. */
const MIN_PINNED_ACTIONS_HEIGHT = 740;

export function TripPanel(props: { delivery: DeliveryView; onResume: () => void }) {
  const { delivery } = props;
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const router = useRouter();
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(true);
  const hasPinnedActions = height / fontScale >= MIN_PINNED_ACTIONS_HEIGHT;
  const tools = isExpanded && <TripTools delivery={delivery} />;
  const endActions = isExpanded && <TripEndActions delivery={delivery} />;

  return (
    <>
      <ScrollView bounces={false} style={styles.scroll} contentContainerStyle={styles.content}>
        <TripHeading delivery={delivery} />
        <TripNotices {...props} />
        {!hasPinnedActions && tools}
        {isExpanded && <DetailLink delivery={delivery} />}
        {!hasPinnedActions && endActions}
      </ScrollView>
      <View style={[styles.footer, !hasPinnedActions && styles.footerBar]}>
        {hasPinnedActions && tools}
        <View style={styles.buttons}>
          <Button
            label={t('actions.handOver')}
            icon={PackageCheck}
            onPress={() => router.navigate(getDeliveryPath(delivery.id, 'handover'))}
          />
          {hasPinnedActions && endActions}
        </View>
      </View>
      <PanelHandle isExpanded={isExpanded} onChange={setIsExpanded} />
    </>
  );
}

/** The start of the access notes. It opens Delivery detail, which has the rest and the order. */
function DetailLink({ delivery }: { delivery: DeliveryView }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const router = useRouter();
  const { id, accessNotes } = delivery;
  return (
    <Pressable
      accessibilityHint={accessNotes ? t('panel.details') : undefined}
      onPress={() => router.dismissTo(getDeliveryPath(id))}
      style={styles.link}
    >
      <Icon icon={accessNotes ? KeyRound : ClipboardList} size={18} />
      <Text variant="secondary" numberOfLines={3} style={styles.linkText}>
        {accessNotes || t('panel.details')}
      </Text>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  scroll: { flexGrow: 0, marginTop: SPACING.xl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { gap: SPACING.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  linkText: { flex: 1 },
}));
