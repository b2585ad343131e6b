import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Pressable } from '../../ui/pressable.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADIUS, SPACING } from '../../ui/tokens.ts';

const DRAG_DISTANCE = 12;

interface PanelHandleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Collapses or expands the panel with a tap or a vertical drag. */
export function PanelHandle({ isExpanded, onChange }: PanelHandleProps) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled) onChange(translationY < 0);
    },
  });
  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <Pressable
          aria-label={t(isExpanded ? 'panel.collapse' : 'panel.expand')}
          onPress={() => onChange(!isExpanded)}
          style={styles.target}
        >
          <View style={styles.bar} />
        </Pressable>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', top: 0, alignSelf: 'center' },
  target: { width: 200, alignItems: 'center', paddingTop: SPACING.sm },
  bar: { width: 36, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.border },
}));
