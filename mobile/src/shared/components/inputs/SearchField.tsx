import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('clear', { label })}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
