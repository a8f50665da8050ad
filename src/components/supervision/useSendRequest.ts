import type { RequestInput } from '@tapsheet/core/api/approvals';
import { useTranslation } from 'react-i18next';
import { useCreateRequestMutation } from '../../redux/api/supervision-endpoints';
import { showSuccessToast } from '../feedback/toasts';

export function useSendRequest(): (input: RequestInput) => Promise<void> {
  const { t } = useTranslation();
  const [createRequest] = useCreateRequestMutation();
  return async input => {
    await createRequest(input).unwrap();
    showSuccessToast(t('supervision.request.sent'));
  };
}
