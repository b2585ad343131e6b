import type { Delivery, DriverProfile } from '@yacht-delivery/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING, type ColorName } from '../../ui/tokens.ts';

const MAX_LARGE_PLATE_LENGTH = 10;
const NOTCH_RADIUS = 12;

/** On a shorter screen the values shrink, so that the whole card shows without scrolling. */
const FULL_SIZE_WINDOW_HEIGHT = 844;

/** The card already reads at arm's length, and more would push fields off the screen. */
const MAX_CARD_FONT_SCALE = 1.25;

function getBerthFontSize({ length }: string): number {
  if (length <= 3) return 96;
  if (length <= 5) return 68;
  return length <= 11 ? 44 : 32;
}

/** For a guard to read through a van's window. */
export function GateCard({
  delivery,
  driver,
}: {
  delivery: Delivery;
  driver: DriverProfile | null;
}) {
  const { t } = useTranslation(['deliveries', 'common']);
  const styles = useStyles();
  const { berth, handoverType, yachtName, marina, seller, orderRef } = delivery;
  const berthFontSize = getBerthFontSize(berth);
  const berthLabel = t(handoverType === 'tender' ? 'gateCard.landingPoint' : 'common:berth');
  const missingValue = <Value text={t('gateCard.notSet')} fontSize={24} color="textMuted" />;

  return (
    <View style={styles.card}>
      <View style={styles.destination}>
        <Field label={`${marina} · ${berthLabel}`} color="onAccent">
          <Value text={berth} fontSize={berthFontSize} color="onAccent" />
        </Field>
        <Field label={t('gateCard.yacht')} color="onAccent">
          <Value text={yachtName} fontSize={Math.min(berthFontSize - 4, 36)} color="onAccent" />
        </Field>
      </View>
      <View style={styles.identity}>
        <View style={[styles.notch, { left: -NOTCH_RADIUS }]} />
        <View style={[styles.notch, { right: -NOTCH_RADIUS }]} />
        <Field label={t('gateCard.driver')}>
          {driver?.displayName ? <Value text={driver.displayName} fontSize={34} /> : missingValue}
        </Field>
        <Field label={t('gateCard.numberPlate')}>
          {driver?.numberPlate ? <NumberPlate text={driver.numberPlate} /> : missingValue}
        </Field>
        <Field label={t('seller')}>
          <Value text={seller.storeName} fontSize={28} />
        </Field>
        <Field label={t('gateCard.orderRef')}>
          <Value text={orderRef} fontSize={28} />
        </Field>
      </View>
    </View>
  );
}

function NumberPlate({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Value text={text} fontSize={text.length > MAX_LARGE_PLATE_LENGTH ? 28 : 38} color="ink" />
    </View>
  );
}

interface FieldProps {
  label: string;
  color?: ColorName;
  children: ReactNode;
}

function Field({ label, color = 'textMuted', children }: FieldProps) {
  return (
    <View accessible>
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
      >
        {label}
      </Text>
      {children}
    </View>
  );
}

function Value({ text, fontSize, color }: { text: string; fontSize: number; color?: ColorName }) {
  const size = fontSize * Math.min(useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT, 1);
  return (
    <Text
      weight="extrabold"
      color={color}
      maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.2), letterSpacing: -size / 50 }}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  destination: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 20,
    backgroundColor: colors.accent,
  },
  identity: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 20,
  },
  notch: {
    position: 'absolute',
    top: -NOTCH_RADIUS,
    width: 2 * NOTCH_RADIUS,
    height: 2 * NOTCH_RADIUS,
    borderRadius: NOTCH_RADIUS,
    backgroundColor: colors.background,
  },
  plate: {
    alignItems: 'center',
    marginTop: 6,
    padding: SPACING.sm,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: SPACING.md,
    backgroundColor: colors.paper,
  },
}));
