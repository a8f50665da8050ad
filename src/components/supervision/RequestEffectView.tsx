import type { RequestedChange, RequestEffect } from '@tapsheet/core/api/approvals';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getBalanceTone } from '../attendance/record-appearance';
import { StatRow, type Stat } from '../layout/StatRow';
import { Text } from '../text/Text';

interface RequestEffectViewProps {
  kind: RequestedChange['kind'];
  effect: RequestEffect;
}

/** What a request does to the hours. Put it in a `Card`. */
export function RequestEffectView({ kind, effect }: RequestEffectViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatBalance, formatDuration } = useFormatters();
  const { before, after, dayCount, flags } = effect;
  if (dayCount === 0) {
    return <Text tone="neutral">{t('supervision.effect.none')}</Text>;
  }

  const addedH = after.absenceH + after.workedH - before.absenceH - before.workedH;
  const stats: Stat[] =
    kind === 'absence'
      ? [
          { label: t('supervision.effect.dayCount'), value: String(dayCount) },
          { label: t('supervision.effect.hours'), value: formatDuration(addedH) },
        ]
      : [
          {
            label: t('common.figures.worked'),
            value: uniq([before.workedH, after.workedH]).map(formatDuration).join(' → '),
          },
        ];
  const balanceStat = {
    label: t('supervision.effect.balance', { count: dayCount }),
    value: formatBalance(after.balanceH),
    tone: getBalanceTone(after.balanceH),
  };
  const flagNames = flags.map(flag => t(`common.findings.${flag}`)).join(', ');
  return (
    <>
      <StatRow stats={[...stats, balanceStat]} />
      {flags.length > 0 && (
        <Text variant="caption" tone="danger">
          {t('supervision.effect.flags', { flagNames })}
        </Text>
      )}
    </>
  );
}
