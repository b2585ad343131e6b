import { createSignaturePath, type SignatureStroke } from '@yacht-delivery/contract';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.ts';

interface SignatureInkProps {
  strokes: SignatureStroke[];
  strokeWidth: number;
}

/** Memoized, so that a moving finger does not rebuild the path of the finished strokes. */
export const SignatureInk = memo(function SignatureInk(props: SignatureInkProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={createSignaturePath(props.strokes)}
      fill="none"
      stroke={colors.ink}
      strokeWidth={props.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
