import { useIsFocused } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { useAndroidBack } from '../../../ui/use-android-back.ts';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

export function SearchBar({ query, onChangeQuery, onClose }: SearchBarProps) {
  const { t } = useTranslation('deliveries');
  useAndroidBack(useIsFocused(), onClose);
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          role="searchbox"
          label={t('search.label')}
          isLabelHidden
          icon={Search}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <IconButton icon={X} label={t('search.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  field: { flex: 1 },
});
