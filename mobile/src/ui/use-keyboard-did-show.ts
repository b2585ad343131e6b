import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Calls `onShow` each time the keyboard has finished opening. */
export function useKeyboardDidShow(onShow: () => void): void {
  const handleShow = useEffectEvent(onShow);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleShow());
    return () => subscription.remove();
  }, []);
}
