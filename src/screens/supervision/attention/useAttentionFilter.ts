import type { AttentionItem, AttentionKind, AttentionList } from '@tapsheet/core/api/attention';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/sheets/OptionSheet';
import { getAttentionLabel } from '../../../components/supervision/attention-kinds';

type FilterValue = AttentionKind | 'open' | 'reviewed';

interface AttentionFilter {
  options: Option<FilterValue>[];
  value: FilterValue;
  onChange: (value: FilterValue) => void;
  visibleItems: AttentionItem[];
}

function filterItems(items: AttentionItem[], value: FilterValue): AttentionItem[] {
  return items.filter(({ isReviewed, kind }) =>
    isReviewed ? value === 'reviewed' : value === 'open' || value === kind,
  );
}

/** Offers the filters that have items. When the chosen one empties, all open items are shown. */
export function useAttentionFilter({ items }: AttentionList): AttentionFilter {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState<FilterValue>('open');
  const values = uniq<FilterValue>([
    'open',
    ...items.map(item => (item.isReviewed ? 'reviewed' : item.kind)),
  ]);
  const currentValue = values.includes(selectedValue) ? selectedValue : 'open';

  function getLabel(value: FilterValue): string {
    const name =
      value === 'open' || value === 'reviewed'
        ? t(`supervision.attention.${value}`)
        : getAttentionLabel(t, value);
    return `${name} · ${filterItems(items, value).length}`;
  }

  return {
    options: values.map(value => ({ value, label: getLabel(value) })),
    value: currentValue,
    onChange: setSelectedValue,
    visibleItems: filterItems(items, currentValue),
  };
}
