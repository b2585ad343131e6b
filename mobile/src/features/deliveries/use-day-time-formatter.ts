import type { TimeWindow } from '@yacht-delivery/contract';
import { useFormatter } from '../../ui/formatter-context.tsx';
import { useCurrentTimeMs } from '../runtime/use-current-time.ts';

/** Prevents a line break, which the dash between two times would otherwise allow. */
const WORD_JOINER = '\u2060';

/** Formats a time or a window with its day, in a delivery's `timeZone`. */
export function useDayTimeFormatter(timeZone: string) {
  const { formatDay, formatTime, formatTimeWindow } = useFormatter();
  const nowMs = useCurrentTimeMs();
  return {
    /** "Today, 09:48". */
    formatDayTime: (timestamp: string) =>
      `${formatDay(timestamp, nowMs, timeZone)}, ${formatTime(timestamp, timeZone)}`,
    /** "Today, 09:30–10:30". */
    formatDayWindow: ({ windowStart, windowEnd }: TimeWindow) => {
      const times = formatTimeWindow({ windowStart, windowEnd, timeZone });
      return `${formatDay(windowStart, nowMs, timeZone)}, ${times.replace('–', `–${WORD_JOINER}`)}`;
    },
  };
}
