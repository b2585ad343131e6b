import { createManualClock } from './fake-clock.ts';

test('runs due timers in order, each at its own time', () => {
  const clock = createManualClock(1000);
  const firedAtMs = [];
  const recordTime = () => firedAtMs.push(clock.getTimeMs());
  clock.setTimeout(recordTime, 300);
  clock.setTimeout(() => clock.setTimeout(recordTime, 50), 100);
  clock.setTimeout(recordTime, 501);

  clock.advance(500);

  expect(firedAtMs).toEqual([1150, 1300]);
});

test('keeps the remaining delay of a timer when the wall time jumps', () => {
  const clock = createManualClock(0);
  const callback = jest.fn();
  clock.setTimeout(callback, 100);

  clock.setTimeMs(60_000);
  clock.advance(99);
  expect(callback).not.toHaveBeenCalled();

  clock.advance(1);
  expect(callback).toHaveBeenCalledTimes(1);
});
