import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      leading={<Icon name="search-outline" size={20} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="outline"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 45 },
});
