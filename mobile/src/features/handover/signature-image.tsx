import type { Signature } from '@yacht-delivery/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createStyles } from '../../ui/theme.ts';
import { SignatureInk } from './signature-ink.tsx';
import { getInkBounds } from './signature-points.ts';

const MARGIN = 24;
/** The line's width as a fraction of the longer edge, so that it looks the same for any ink. */
const STROKE_WIDTH_RATIO = 0.011;

/** Fills its parent with white paper, and fits the ink to it. */
export function SignatureImage({ signature }: { signature: Signature }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const { left, top, right, bottom } = getInkBounds(signature.strokes);
  const width = right - left + 2 * MARGIN;
  const height = bottom - top + 2 * MARGIN;
  return (
    <View accessible role="img" aria-label={t('signature.image')} style={styles.paper}>
      {signature.strokes.length > 0 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`${left - MARGIN} ${top - MARGIN} ${width} ${height}`}
          style={styles.ink}
        >
          <SignatureInk
            strokes={signature.strokes}
            strokeWidth={Math.max(width, height) * STROKE_WIDTH_RATIO}
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  paper: { flex: 1, alignSelf: 'stretch', backgroundColor: colors.paper },
  ink: { position: 'absolute' },
}));
