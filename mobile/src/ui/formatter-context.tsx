import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegionalSettings } from '../device/system.ts';
import { createFormatter, type Formatter } from '../i18n/create-formatter.ts';

const FormatterContext = createContext<Formatter | null>(null);

interface FormatterProviderProps {
  regionalSettings: RegionalSettings;
  children: ReactNode;
}

export function FormatterProvider({ regionalSettings, children }: FormatterProviderProps) {
  const { t, i18n } = useTranslation();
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
