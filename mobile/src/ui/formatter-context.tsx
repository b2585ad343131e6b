import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceServices } from '../device/device.ts';
import { createFormatter, type Formatter } from '../i18n/create-formatter.ts';

const FormatterContext = createContext<Formatter | null>(null);

interface FormatterProviderProps {
  device: Pick<DeviceServices, 'appState' | 'localization'>;
  children: ReactNode;
}

export function FormatterProvider({ device, children }: FormatterProviderProps) {
  const { t, i18n } = useTranslation();
  const { appState, localization } = device;
  const [regionalSettings, setRegionalSettings] = useState(() =>
    localization.getRegionalSettings(),
  );

  // The time zone and the clock format can change while the app is in the background.
  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) setRegionalSettings(localization.getRegionalSettings());
      }),
    [appState, localization],
  );

  const formatter = useMemo(
    () => createFormatter({ regionalSettings, language: i18n.language, t }),
    [regionalSettings, i18n.language, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called inside a FormatterProvider');
  return formatter;
}
