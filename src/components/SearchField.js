import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={20}
      label={t('common.clearSearch')}
      variant="plain"
      color="textTertiary"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value !== '' && clearButton}
      {...fieldProps}
    />
  );
}
