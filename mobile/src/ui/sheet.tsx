import { useIsFocused } from 'expo-router';
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SetSheetContext } from './sheet-host.tsx';
import type { SheetPanelProps } from './sheet-panel.tsx';

export interface SheetProps extends SheetPanelProps {
  /** Defaults to true, for a sheet that is rendered conditionally. */
  isOpen?: boolean;
}

/**
 * A bottom sheet, shown while its screen is focused. `children` render in the SheetHost, so they
 * cannot read route parameters or a context that the screen provides. Their props arrive one render
 * late, so the state of a text field belongs in a child component.
 */
export function Sheet({ isOpen = true, ...panelProps }: SheetProps) {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <SheetPortal {...panelProps} /> : null;
}

function SheetPortal(panelProps: SheetPanelProps) {
  const id = useId();
  const setSheet = use(SetSheetContext);
  if (!setSheet) throw new Error('Sheet must be rendered inside a SheetHost');
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setSheet(id, panelProps), [setSheet, id, panelProps]);
  useLayoutEffect(() => () => setSheet(id, null), [setSheet, id]);
  return null;
}
