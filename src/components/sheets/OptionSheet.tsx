import { filterByQuery } from '@tapsheet/core/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../themes/theme-context';
import { sizes } from '../../themes/tokens';
import { Button } from '../buttons/Button';
import { NoSearchResult } from '../feedback/NoSearchResult';
import { Notice } from '../feedback/Notice';
import { SearchField } from '../inputs/SearchField';
import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** Keeps the sheet open after a press, and shows checkboxes and a Done button. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  isMultiple,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [SelectedIcon, UnselectedIcon] = isMultiple ? [SquareCheck, Square] : [CircleCheck, Circle];

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  function renderOption({ value, label, description, leading }: Option<Value>): ReactElement {
    const isSelected = selectedValues.includes(value);
    const Icon = isSelected ? SelectedIcon : UnselectedIcon;
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={
          <Icon size={sizes.icon} color={colors.toneText[isSelected ? 'success' : 'neutral']} />
        }
        onPress={() => selectValue(value)}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasOwnScroll
      footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      <CardList
        items={filterByQuery(
          options,
          query,
          option => `${option.label} ${option.description ?? ''}`,
        )}
        getKey={option => String(option.value)}
        renderRow={renderOption}
        header={
          options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
            <SearchField query={query} onChange={setQuery} />
          )
        }
        emptyState={
          query ? <NoSearchResult query={query} /> : <Notice message={t('common.noOptions')} />
        }
      />
    </Sheet>
  );
}
