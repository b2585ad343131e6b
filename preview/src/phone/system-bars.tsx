import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import { useEffect, useState } from 'react';
import type { PhoneState } from './phone-state.ts';

const SAMPLE_INTERVAL_MS = 100;

/** Whether the app's topmost opaque background at the left edge and height `y` is dark. */
function isBackgroundDark(y: number): boolean {
  const colors = document
    .elementsFromPoint(8, y)
    .map((element) => getComputedStyle(element).backgroundColor.match(/[\d.]+/g) ?? [])
    .map((channels) => channels.map(Number));
  const [red = 255, green = 255, blue = 255] =
    colors.find(([, , , alpha = 1]) => alpha > 0.9) ?? [];
  return red + green + blue < 384;
}

/** expo-status-bar does nothing in a browser, so the bars contrast with whatever lies under them. */
export function SystemBars({ state }: { state: PhoneState }) {
  const [isTopDark, setIsTopDark] = useState(false);
  const [isBottomDark, setIsBottomDark] = useState(false);
  const [time, setTime] = useState('');

  useEffect(() => {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeStyle: 'short',
      timeZone: state.timeZone,
    });
    const timer = setInterval(() => {
      setIsTopDark(isBackgroundDark(8));
      setIsBottomDark(isBackgroundDark(window.innerHeight - 8));
      setTime(format.format(Date.now()));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.timeZone]);

  const ConnectionIcon = state.isAirplaneModeOn ? Plane : Signal;
  return (
    <div aria-hidden>
      <div className="status-bar" data-dark={isTopDark} data-time={time}>
        <ConnectionIcon size={17} strokeWidth={2.6} />
        <BatteryFull size={24} />
      </div>
      <div className="home-bar" data-dark={isBottomDark} />
    </div>
  );
}
