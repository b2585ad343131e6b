import type { Signature } from '@yacht-delivery/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { Banner } from '../../ui/banner.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useTheme } from '../../ui/theme.ts';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens.ts';
import { SignatureInk } from './signature-ink.tsx';
import { getRemainingPointCount } from './signature-points.ts';
import { useSignatureStrokes } from './use-signature-strokes.ts';

const INK_WIDTH = 3;
const MAX_PAD_FONT_SCALE = 1.4;

interface SignaturePadProps {
  initialSignature: Signature | null;
  signedName: string;
  /** Confirm refused the signature as it is now. */
  isRejected: boolean;
  /** Called after each stroke, and with null after Clear. */
  onChange: (signature: Signature | null) => void;
}

/** Messages are drawn over the pad, because resizing it would move the line under the ink. */
export function SignaturePad(props: SignaturePadProps) {
  const { initialSignature, signedName, isRejected, onChange } = props;
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { signature, activeStroke, gesture, clearInk } = useSignatureStrokes(
    initialSignature,
    size,
    onChange,
  );
  const isDrawing = activeStroke.length > 0;
  const isBlank = signature === null;

  function getProblem() {
    if (signature && getRemainingPointCount(signature.strokes) <= 0) return 'full';
    if (!isRejected || isDrawing) return null;
    return isBlank ? 'blank' : 'tooShort';
  }
  const problem = getProblem();

  return (
    <View testID="signature-pad" style={[styles.pad, problem && styles.invalid]}>
      <SignatureLine signedName={signedName} hasPlaceholder={isBlank} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.pad')}
          accessibilityHint={t('signature.padHint')}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        >
          {signature && (
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${signature.width} ${signature.height}`}
              preserveAspectRatio="xMidYMax meet"
              pointerEvents="none"
            >
              <SignatureInk strokes={signature.strokes} strokeWidth={INK_WIDTH} />
              {isDrawing && <SignatureInk strokes={[activeStroke]} strokeWidth={INK_WIDTH} />}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <Pressable onPress={clearInk} style={styles.clear}>
        <Icon icon={Eraser} color="inkAction" size={18} />
        <Text
          variant="secondary"
          weight="semibold"
          color="inkAction"
          maxFontSizeMultiplier={MAX_PAD_FONT_SCALE}
        >
          {t('signature.clear')}
        </Text>
      </Pressable>
      {problem && (
        <View pointerEvents="none" style={styles.message}>
          <Banner tone="danger" icon={TriangleAlert} title={t(`signature.errors.${problem}`)} />
        </View>
      )}
    </View>
  );
}

function SignatureLine(props: { signedName: string; hasPlaceholder: boolean }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      {props.hasPlaceholder && (
        <Text color="inkMuted" maxFontSizeMultiplier={MAX_PAD_FONT_SCALE}>
          {t('signature.placeholder')}
        </Text>
      )}
      {/* iOS draws no dashed border on a single side. */}
      <Svg width="100%" height={2}>
        <Line
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.inkMuted}
          strokeDasharray="3 4"
          opacity={0.6}
        />
      </Svg>
      <Text
        variant="secondary"
        weight="semibold"
        color="inkMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PAD_FONT_SCALE}
      >
        {props.signedName}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pad: {
    flexGrow: 1,
    flexBasis: '42%',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.paper,
  },
  invalid: { borderColor: colors.danger },
  line: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '7%',
    gap: SPACING.sm,
  },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  message: { position: 'absolute', top: SIZE.touchTarget, left: SPACING.md, right: SPACING.md },
}));
