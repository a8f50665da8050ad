import { filterByQuery } from '@tapsheet/core/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ITEM_COUNT_WITHOUT_SEARCH } from '../../hooks/useSearch';
import { Button } from '../buttons/Button';
import { NoSearchResult } from '../feedback/NoSearchResult';
import { Notice } from '../feedback/Notice';
import { SearchField } from '../inputs/SearchField';
import { CardList } from '../lists/CardList';
import { OptionRow } from '../lists/OptionRow';
import { Sheet } from './Sheet';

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
  const [query, setQuery] = useState('');

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  function renderOption({ value, label, description, leading }: Option<Value>): ReactElement {
    return (
      <OptionRow
        title={label}
        subtitle={description}
        leading={leading}
        isSelected={selectedValues.includes(value)}
        isMultiple={isMultiple}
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
          options.length > MAX_ITEM_COUNT_WITHOUT_SEARCH && (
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
