import { LOCALES, type Locale } from '@yacht-delivery/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findSupportedLocale } from '../../i18n/create-i18n.ts';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice-row.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useRuntime } from '../runtime/runtime-context.tsx';
import { useStore } from '../runtime/use-store.ts';

/** Each in its own language, so that a driver can find it whatever the current one is. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
};

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const { language } = useRuntime();
  const locale = useStore(language.locale);
  const choice = useStore(language.choice);
  const phoneLocale = findSupportedLocale(useStore(language.regionalSettings).languageTags);
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(nextChoice: Locale | null) {
    setIsOpen(false);
    void language.setChoice(nextChoice);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        trailing={
          <Text variant="secondary" color="textMuted">
            {LANGUAGE_NAMES[locale]}
          </Text>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('language.title')} onClose={() => setIsOpen(false)}>
        <ChoiceGroup>
          <ChoiceRow
            label={t('language.followPhone')}
            description={LANGUAGE_NAMES[phoneLocale]}
            isSelected={choice === null}
            onPress={() => selectLanguage(null)}
          />
          {LOCALES.map((option) => (
            <ChoiceRow
              key={option}
              label={LANGUAGE_NAMES[option]}
              isSelected={choice === option}
              onPress={() => selectLanguage(option)}
            />
          ))}
        </ChoiceGroup>
      </Sheet>
    </>
  );
}
