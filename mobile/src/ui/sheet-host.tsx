import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetPanel, type SheetPanelProps } from './sheet-panel.tsx';
import { createStyles } from './theme.ts';
import { DURATION_MS, SPACING } from './tokens.ts';
import { useAndroidBack } from './use-android-back.ts';

type SetSheet = (id: string, sheet: SheetPanelProps | null) => void;

export const SetSheetContext = createContext<SetSheet | null>(null);

/**
 * Draws the most recently opened Sheet over `children`. React Native's Modal is not used, because
 * iOS cannot present one while another is closing, and one prompt often leads to the next.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sheetsById, setSheetsById] = useState(new Map<string, SheetPanelProps>());
  const [topId, topSheet] = [...sheetsById].at(-1) ?? [];

  const setSheet = useCallback<SetSheet>((id, sheet) => {
    setSheetsById((previous) => {
      const next = new Map(previous);
      if (sheet) next.set(id, sheet);
      else next.delete(id);
      return next;
    });
  }, []);

  useAndroidBack(topSheet !== undefined, () => topSheet?.onClose());

  return (
    <SetSheetContext value={setSheet}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {topSheet && (
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(DURATION_MS.medium)}
          exiting={FadeOut.duration(DURATION_MS.short)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={topSheet.onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + SPACING.md }]}
      >
        {topSheet && <SheetPanel key={topId} {...topSheet} />}
      </KeyboardAvoidingView>
    </SetSheetContext>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
}));
