import { chipUidSchema } from '@tapsheet/core/model/chip';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useZodForm } from '../../../components/forms/useZodForm';

const formSchema = z.object({
  uid: z
    .string()
    .refine(uid => chipUidSchema.safeParse(uid).success, 'people.enrolment.invalidUid')
    .pipe(chipUidSchema),
});

interface ChipUidSheetProps {
  /** Receives the normalized UID. */
  onSubmit: (uid: string) => Promise<void>;
  onClose: () => void;
}

export function ChipUidSheet({ onSubmit, onClose }: ChipUidSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { uid: '' });
  return (
    <FormSheet
      title={t('people.enrolment.typeUidTitle')}
      form={form}
      onSubmit={({ uid }) => onSubmit(uid)}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="uid"
        label={t('people.enrolment.uid')}
        hint={t('people.enrolment.uidHint')}
        icon={Nfc}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
