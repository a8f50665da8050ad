import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchFieldProps extends Pick<TextBoxProps, 'placeholder' | 'autoFocus' | 'isLarge'> {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
  placeholder,
  ...boxProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      {...boxProps}
      label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      trailingButton={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            tone="neutral"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
