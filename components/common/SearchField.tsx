import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { Input } from './Input';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({ value, onChangeText }: SearchFieldProps) => {
  const { t } = useTranslation();
  const prompt = t('common.search');

  return (
    <Input
      role="searchbox"
      accessibilityLabel={prompt}
      placeholder={prompt}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      left={<TextInput.Icon icon="magnify" aria-hidden />}
      right={
        value !== '' && (
          <TextInput.Icon
            icon="close-circle"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
};
