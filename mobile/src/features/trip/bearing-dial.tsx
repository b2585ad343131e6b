import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';
import type { Coordinates } from '../../device/location.ts';
import { getBearingDeg, getDistanceM } from '../../sync/geometry.ts';
import { useTheme } from '../../ui/theme.ts';
import { FONT_FAMILIES } from '../../ui/tokens.ts';

const PLOT_RADIUS = 44;
const LABEL_RADIUS = 62;
const CARDINAL_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
const TICK_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15).filter(
  (bearingDeg) => bearingDeg % 90 !== 0,
);

function getPolarPoint(bearingDeg: number, radius: number) {
  const angle = (bearingDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

interface BearingDialProps {
  size: number;
  position: Coordinates | null;
  berth: Coordinates;
  gate: Coordinates | null;
}

/** A north-up plot, to scale, around the driver or else around the berth. */
export function BearingDial({ size, position, berth, gate }: BearingDialProps) {
  const { t } = useTranslation('trip');
  const { colors } = useTheme();
  const center = position ?? berth;
  const rangeM = Math.max(getDistanceM(center, berth), gate ? getDistanceM(center, gate) : 0, 1);
  const plotPoint = (point: Coordinates) =>
    getPolarPoint(
      getBearingDeg(center, point),
      (getDistanceM(center, point) / rangeM) * PLOT_RADIUS,
    );
  const berthPoint = plotPoint(berth);
  const gatePoint = gate && plotPoint(gate);
  const outline = { stroke: colors.onBrand, strokeWidth: 2 };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-75 -75 150 150">
        <Circle r={75} fill={colors.brand} />
        {[PLOT_RADIUS / 2, PLOT_RADIUS].map((radius) => (
          <Circle key={radius} r={radius} fill="none" stroke={colors.onBrandMuted} opacity={0.3} />
        ))}
        {TICK_BEARINGS.map((bearingDeg) => {
          const start = getPolarPoint(bearingDeg, LABEL_RADIUS - 2);
          const end = getPolarPoint(bearingDeg, LABEL_RADIUS + 3);
          const line = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
          return <Line key={bearingDeg} {...line} stroke={colors.onBrandMuted} opacity={0.6} />;
        })}
        {CARDINAL_DIRECTIONS.map((direction, index) => {
          const { x, y } = getPolarPoint(index * 90, LABEL_RADIUS);
          return (
            <SvgText
              key={direction}
              transform={`translate(${x} ${y + 4})`}
              fill={direction === 'north' ? colors.onBrand : colors.onBrandMuted}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={11}
              textAnchor="middle"
            >
              {t(`directions.${direction}.short`)}
            </SvgText>
          );
        })}
        <Line
          x2={berthPoint.x}
          y2={berthPoint.y}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
        {gatePoint && (
          <Circle cx={gatePoint.x} cy={gatePoint.y} r={5} fill={colors.surface} {...outline} />
        )}
        <Circle cx={berthPoint.x} cy={berthPoint.y} r={8} fill={colors.accent} />
        {position && <Circle r={6} fill={colors.primary} {...outline} />}
      </Svg>
    </View>
  );
}
