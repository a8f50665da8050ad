import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translate-error';
import { Notice } from './Notice';

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="danger" icon={TriangleAlert} message={translateError(t, error)} />
  ) : null;
}
