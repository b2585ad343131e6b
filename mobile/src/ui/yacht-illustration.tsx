import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from './theme.ts';
import { COLORS_BY_SCHEME, RADIUS } from './tokens.ts';

// The scene always lies on the brand colour, so both themes share these.
const { accent: SUN, onBrand: HULL, onBrandMuted: SHADE } = COLORS_BY_SCHEME.light;

const GLASS = '#2B5C96';

const STARS = [
  [42, 62, 1.3],
  [96, 28, 1],
  [148, 56, 1.5],
  [208, 20, 1.1],
  [352, 30, 1.3],
  [22, 118, 1],
  [372, 104, 1],
] as const;

/** Runs far past the view box on both sides, so the sea fills a container of any width. */
function createWavePath(offsetX: number, y: number): string {
  return `M${offsetX - 480} ${y}q16 -7 32 0${'t32 0'.repeat(42)}`;
}

function Yacht() {
  return (
    <G>
      <Path d="M160 96l-7-27h4l13 27z" fill={SHADE} />
      <Path d="M150 80h22" stroke={SHADE} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={140} cy={91} r={5.5} fill={HULL} />
      <Path d="M126 118l12-17h46l26 17z" fill={SHADE} />
      <Path d="M153 105h31l13 9h-50z" fill={GLASS} />
      <Path d="M116 96h66q9 0 15 6h-75z" fill={HULL} />
      <Path d="M96 144l17-21h104l36 21z" fill={SHADE} />
      <Path d="M132 127h85l20 12H123z" fill={GLASS} />
      <Path d="M88 117h124q11 0 19 7H95z" fill={HULL} />
      <Path d="M72 172l16-24h170l32 18z" fill={SHADE} />
      <Path d="M106 153h151l16 9-175 3z" fill={GLASS} />
      <Path d="M66 142h186q12 0 20 8H74z" fill={HULL} />
      <Path d="M38 206l4-11h12l12-24q140 0 282-15-18 26-52 50z" fill={HULL} />
      <Path d="M54 195h257l-6 4.5H40.4l1.6-4.5z" fill={SUN} />
      <Path
        d="M112 183h40m10-.4h40m10-.8h20m26-1.8h.1m13-1h.1m13-1h.1"
        stroke={GLASS}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </G>
  );
}

function Scene({ viewBox, alignment }: { viewBox: string; alignment: string }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={`${alignment} meet`}>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={SHADE} opacity={0.7} />
      ))}
      <Circle cx={284} cy={98} r={72} fill={SHADE} opacity={0.05} />
      <Circle cx={284} cy={98} r={56} fill={SHADE} opacity={0.07} />
      <Circle cx={284} cy={98} r={41} fill={SUN} />
      <Yacht />
      <Path d={`${createWavePath(0, 203)}v30H-480z`} fill={colors.brand} />
      {[0, 1, 2, 3].map((index) => (
        <Path
          key={index}
          d={createWavePath(index * -22, 203 + index * 17)}
          fill="none"
          stroke={SHADE}
          strokeWidth={2}
          opacity={0.62 / (index + 1)}
        />
      ))}
    </Svg>
  );
}

/** Fills a parent whose background is the brand colour. */
export function YachtIllustration() {
  return (
    <View aria-hidden style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      <Scene viewBox="0 10 390 270" alignment="xMidYMax" />
    </View>
  );
}

export function YachtMedallion({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        overflow: 'hidden',
        borderRadius: RADIUS.full,
        backgroundColor: colors.brand,
      }}
    >
      <Scene viewBox="-2 -52 390 390" alignment="xMidYMid" />
    </View>
  );
}
