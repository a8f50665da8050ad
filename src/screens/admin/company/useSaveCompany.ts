import type { CompanyChanges } from '@tapsheet/core/api/company';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useUpdateCompanyMutation } from '../../../redux/api/company-endpoints';

export function useSaveCompany(): (changes: CompanyChanges) => Promise<void> {
  const { t } = useTranslation();
  const [updateCompany] = useUpdateCompanyMutation();
  return async changes => {
    await updateCompany(changes).unwrap();
    showSuccessToast(t('common.saved'));
  };
}
