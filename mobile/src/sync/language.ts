import { localeSchema, type Locale } from '@yacht-delivery/contract';
import type { DeviceServices } from '../device/device.ts';
import { createI18n, findSupportedLocale } from '../i18n/create-i18n.ts';
import { createPersistentValue } from './storage/persistent-value.ts';
import { createStore, deriveStore } from './store.ts';

/** The app's language: the driver's choice, or else the phone's. */
export function createLanguage(
  device: Pick<
    DeviceServices,
    'localization' | 'notifications' | 'keyValueStorage' | 'reportError'
  >,
) {
  const { localization, notifications, keyValueStorage: storage, reportError } = device;
  const choice = createPersistentValue({ storage, reportError }, 'language', localeSchema);
  const regionalSettings = createStore(localization.getRegionalSettings());
  const locale = deriveStore(
    [choice, regionalSettings],
    () => choice.get() ?? findSupportedLocale(regionalSettings.get().languageTags),
  );
  const i18n = createI18n(locale.get());

  function applyLocale(): void {
    void i18n.changeLanguage(locale.get());
    const channelName = i18n.t('notifications:channelName', { lng: locale.get() });
    notifications.configureChannel(channelName).catch(reportError);
  }
  locale.subscribe(applyLocale);

  return {
    i18n,
    locale,
    regionalSettings,
    /** Null while the language follows the phone. */
    choice,
    setChoice: (nextChoice: Locale | null) => choice.publish(nextChoice).catch(reportError),
    load: () => choice.load().then(applyLocale),
    /** Android changes these settings without restarting the app. */
    refreshRegionalSettings: () => {
      const nextSettings = localization.getRegionalSettings();
      if (JSON.stringify(nextSettings) === JSON.stringify(regionalSettings.get())) return;
      regionalSettings.set(nextSettings);
    },
  };
}
