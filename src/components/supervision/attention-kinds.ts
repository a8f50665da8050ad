import type { AttentionKind } from '@tapsheet/core/api/attention';
import { dayFlagSchema } from '@tapsheet/core/model/month';
import type { TFunction } from 'i18next';

export function getAttentionLabel(t: TFunction, kind: AttentionKind): string {
  return kind === 'lateUpload'
    ? t('supervision.attention.lateUpload')
    : t(`common.findings.${kind}`);
}

/** A flag has a proposed fix. The other kinds only ask for a check. */
export function isDayFlag(kind: string): boolean {
  return dayFlagSchema.options.some(flag => flag === kind);
}
