import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  query,
  onChange,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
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
