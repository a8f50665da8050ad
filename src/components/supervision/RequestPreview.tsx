import type { RequestedChange } from '@tapsheet/core/api/approvals';
import type { ReactElement } from 'react';
import { usePreviewRequestQuery } from '../../redux/api/supervision-endpoints';
import { Card } from '../layout/Card';
import { RequestEffectView } from './RequestEffectView';

/** The effect of a form's current values. A refusal is left to the form's submit to report. */
export function RequestPreview({ change }: { change: RequestedChange }): ReactElement | null {
  const { data: effect, isError } = usePreviewRequestQuery(change);
  return effect && !isError ? (
    <Card>
      <RequestEffectView kind={change.kind} effect={effect} />
    </Card>
  ) : null;
}
