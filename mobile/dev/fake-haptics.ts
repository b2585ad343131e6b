import type { Haptics } from '../src/device/system.ts';

export interface FakeHaptics extends Haptics {
  playedEffects: Parameters<Haptics['play']>[0][];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return { play: (effect) => void playedEffects.push(effect), playedEffects };
}
