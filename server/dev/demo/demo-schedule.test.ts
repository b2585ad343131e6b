import { expect, test } from 'vitest';
import { getTodaySlotMs } from './demo-schedule.ts';

test.each(['00:05', '09:41', '22:10', '23:59'])(
  'at %s, four distinct slots start today',
  (time) => {
    const nowMs = Date.parse(`2030-08-13T${time}:00+02:00`);
    const slots = [0, 1, 2, 3].map((index) => getTodaySlotMs(nowMs, index));
    expect(new Set(slots).size).toBe(4);
    expect(Math.min(...slots)).toBeGreaterThanOrEqual(Date.parse('2030-08-13T00:00:00+02:00'));
    expect(Math.max(...slots)).toBeLessThan(Date.parse('2030-08-14T00:00:00+02:00'));
  },
);
