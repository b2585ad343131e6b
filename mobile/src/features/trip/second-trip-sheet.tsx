import { findOpenTrip } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DeliveryView } from '../../sync/cache/delivery-views.ts';
import { BerthHeading } from '../../ui/berth-heading.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';

interface SecondTripSheetProps {
  openDelivery: DeliveryView;
  nextDelivery: DeliveryView;
  onFinish: () => void;
  onPause: () => void;
  onClose: () => void;
}

export function SecondTripSheet({ openDelivery, nextDelivery, ...props }: SecondTripSheetProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { formatTime } = useFormatter();
  const { berth, handoverType, yachtName, timeZone } = openDelivery;
  const trip = findOpenTrip(openDelivery);
  return (
    <Sheet
      title={t('secondTrip.title')}
      message={t('secondTrip.message', { next: nextDelivery.yachtName, current: yachtName })}
      onClose={props.onClose}
    >
      <Card color="background" style={styles.card}>
        <BerthHeading
          size="small"
          isHighlighted
          berth={berth}
          handoverType={handoverType}
          yachtName={yachtName}
          maxLineCount={2}
        >
          {trip && (
            <Text variant="secondary" color="textMuted" isTabular>
              {t('secondTrip.since', { time: formatTime(trip.startedAt, timeZone) })}
            </Text>
          )}
        </BerthHeading>
      </Card>
      <View style={styles.buttons}>
        <Button label={t('secondTrip.finish')} onPress={props.onFinish} />
        <Button label={t('secondTrip.pause')} variant="secondary" onPress={props.onPause} />
        <Button label={t('common:notNow')} variant="plain" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  buttons: { gap: SPACING.sm },
});
