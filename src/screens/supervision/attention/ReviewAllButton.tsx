import type { AttentionItem } from '@tapsheet/core/api/attention';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReviewAttentionItemsMutation } from '../../../redux/api/supervision-endpoints';

interface ReviewAllButtonProps {
  month: string;
  items: AttentionItem[];
}

export function ReviewAllButton({ month, items }: ReviewAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [reviewItems] = useReviewAttentionItemsMutation();
  const [itemKeys, setItemKeys] = useState<string[]>();
  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t('supervision.attention.reviewAll')}
        isDisabled={!isOnline}
        onPress={() => setItemKeys(items.map(item => item.key))}
      />
      {itemKeys && (
        <ConfirmSheet
          title={t('supervision.attention.reviewAllTitle', { count: itemKeys.length })}
          message={t('supervision.attention.reviewAllMessage')}
          confirmLabel={t('supervision.attention.review')}
          onConfirm={() => reviewItems({ month, itemKeys, isReviewed: true }).unwrap()}
          onClose={() => setItemKeys(undefined)}
        />
      )}
    </>
  );
}
