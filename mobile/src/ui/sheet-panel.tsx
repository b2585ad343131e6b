import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from './icon-tile.tsx';
import type { IconComponent } from './icon.tsx';
import { SheetDragArea } from './sheet-drag-area.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { DURATION_MS, RADIUS, SIZE, SPACING, type Tone } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';
import { useKeyboardDidShow } from './use-keyboard-did-show.ts';

/** Below this window height, divided by the font scale, the icon would push the buttons out. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 600;

export interface SheetPanelProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  /** Called for a drag, a backdrop tap, Android's Back and the screen reader's escape gesture. */
  onClose: () => void;
  children?: ReactNode;
}

export function SheetPanel({ title, message, icon, iconTone, onClose, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isIconShown = windowHeight / fontScale >= MIN_WINDOW_HEIGHT_FOR_ICON;
  const offsetY = useSharedValue(windowHeight);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useAnnouncement(title);

  // SlideInDown animates to a fixed position, which is stale once the keyboard opens during it.
  useEffect(() => {
    offsetY.set(withTiming(0, { duration: DURATION_MS.long, easing: Easing.out(Easing.poly(4)) }));
  }, [offsetY]);

  // A sheet ends with its field and its button, which the keyboard must not push out of view.
  useKeyboardDidShow(() => scrollRef.current?.scrollToEnd());

  return (
    <Animated.View exiting={SlideOutDown.duration(DURATION_MS.medium)} style={styles.container}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, dragStyle]}
      >
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.scroll}
        >
          <SheetDragArea offsetY={offsetY} isEnabled={!isOverflowing} onDismiss={onClose}>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
              {icon && isIconShown && <IconTile icon={icon} tone={iconTone} size={SIZE.control} />}
              <View style={styles.texts}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {message ? <Text color="textMuted">{message}</Text> : null}
              </View>
              {children}
            </View>
          </SheetDragArea>
        </ScrollView>
        <View style={styles.handle}>
          <SheetDragArea offsetY={offsetY} isEnabled onDismiss={onClose}>
            <Pressable
              role="button"
              aria-label={t('close')}
              onPress={() => onClose()}
              style={styles.handleTarget}
            >
              <View style={styles.handleBar} />
            </Pressable>
          </SheetDragArea>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: 20 },
  texts: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  handle: { position: 'absolute', top: 0, alignSelf: 'center' },
  handleTarget: { width: 120, height: SIZE.touchTarget, alignItems: 'center' },
  handleBar: {
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
}));
