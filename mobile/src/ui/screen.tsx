import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View, type RefreshControlProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from './edge-fade.tsx';
import { createStyles } from './theme.ts';
import { SPACING } from './tokens.ts';

/** The distance from the caret to the footer, which keeps a field's error text visible. */
const CARET_CLEARANCE = 64;

interface ScreenProps {
  /** Pinned at the top. */
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** `plain` omits the footer's surface and border. */
  footerVariant?: 'bar' | 'plain';
  /** With false the content fills the remaining space unpadded, for a list, camera or pad. */
  isScrollable?: boolean;
  /** With false the content extends under the status bar. */
  hasTopInset?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Owns the safe areas, the scrolling and the keyboard avoidance of a route. */
export function Screen({
  header,
  footer,
  footerVariant = 'bar',
  isScrollable = true,
  hasTopInset = true,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const screenStyle = [
    styles.screen,
    {
      paddingTop: hasTopInset ? insets.top : 0,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
  ];
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
      style={[
        styles.footer,
        footerVariant === 'bar' && styles.footerBar,
        { paddingBottom: bottomInset + SPACING.md },
      ]}
    >
      {footerVariant === 'plain' && <EdgeFade />}
      {footer}
    </View>
  ) : null;

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={screenStyle}
      >
        {header}
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }, contentStyle]}>
          {children}
        </View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={screenStyle}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
        {footerView}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  footerBar: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
