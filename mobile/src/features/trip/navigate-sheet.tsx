import type { Delivery } from '@yacht-delivery/contract';
import Anchor from 'lucide-react-native/icons/anchor';
import Fence from 'lucide-react-native/icons/fence';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../device/location.ts';
import { getBerthPoint, getGatePoint } from '../../sync/geometry.ts';
import { ActionRow } from '../../ui/action-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconComponent } from '../../ui/icon.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDevice } from '../runtime/runtime-context.tsx';
import { useCommand } from '../runtime/use-command.ts';
import {
  formatCoordinates,
  MAP_APPS_BY_PLATFORM,
  openFirstUrl,
  type MapApp,
} from './navigation-urls.ts';

export function NavigateSheet({ delivery, onClose }: { delivery: Delivery; onClose: () => void }) {
  const { t } = useTranslation('trip');
  const { platform, urlOpener } = useDevice();
  const command = useCommand();
  const berthPoint = getBerthPoint(delivery);
  const gatePoint = getGatePoint(delivery);
  const mapApps = MAP_APPS_BY_PLATFORM[platform];

  function openMapApp(mapApp: MapApp, point: Coordinates) {
    command.run(() => openFirstUrl(urlOpener.openUrl, mapApp.listUrls(point)).then(onClose));
  }

  return (
    <Sheet title={t('navigate.title')} onClose={onClose}>
      <DestinationCard
        icon={Anchor}
        title={t(`navigate.${delivery.handoverType}`, { berth: delivery.berth })}
        description={delivery.marina}
      >
        {mapApps.map((mapApp) => (
          <Button
            key={mapApp.name}
            label={mapApp.name}
            icon={Navigation}
            size="compact"
            onPress={() => openMapApp(mapApp, berthPoint)}
          />
        ))}
      </DestinationCard>
      {gatePoint && (
        <DestinationCard
          icon={Fence}
          title={t('navigate.gate')}
          description={t('navigate.gateHint')}
        >
          {mapApps.map((mapApp) => (
            <Button
              key={mapApp.name}
              label={mapApp.name}
              accessibilityLabel={t('navigate.gateWithApp', { appName: mapApp.name })}
              icon={Navigation}
              variant="secondary"
              size="compact"
              onPress={() => openMapApp(mapApp, gatePoint)}
            />
          ))}
        </DestinationCard>
      )}
      {command.hasFailed && (
        <FieldError
          message={t('navigate.failed', { coordinates: formatCoordinates(berthPoint, ', ') })}
        />
      )}
    </Sheet>
  );
}

interface DestinationCardProps {
  icon: IconComponent;
  title: string;
  description: string;
  children: ReactNode;
}

function DestinationCard({ icon, title, description, children }: DestinationCardProps) {
  return (
    <Card color="background" style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        </View>
      </View>
      <ActionRow>{children}</ActionRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
