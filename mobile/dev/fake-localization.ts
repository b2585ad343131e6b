import type { Localization, RegionalSettings } from '../src/device/system.ts';

export interface FakeLocalization extends Localization {
  setRegionalSettings: (changes: Partial<RegionalSettings>) => void;
}

export function createFakeLocalization(initial: Partial<RegionalSettings> = {}): FakeLocalization {
  let settings: RegionalSettings = {
    languageTags: ['en-GB'],
    timeZone: 'Europe/Paris',
    uses24HourClock: true,
    ...initial,
  };
  return {
    getRegionalSettings: () => settings,
    setRegionalSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
