import { interruptionTypeInputSchema } from '@tapsheet/core/api/catalogs';
import { interruptionTypeSchema, isReservedCode, TOIL_CODE } from '@tapsheet/core/model/catalog';
import { UNPAID_TYPE } from '@tapsheet/core/model/default-interruption-types';
import FileCode from 'lucide-react-native/icons/file-code';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeInterruptionType } from '../../components/attendance/record-appearance';
import { Notice } from '../../components/feedback/Notice';
import { FormField, FormTextField } from '../../components/forms/FormField';
import { useZodForm } from '../../components/forms/useZodForm';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SelectField } from '../../components/inputs/SelectField';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { ScreenProps } from '../../navigation/route-params';
import {
  useDeleteInterruptionTypeMutation,
  useSaveInterruptionTypeMutation,
} from '../../redux/api/catalog-endpoints';
import { CatalogFormScreen } from './catalogs/CatalogFormScreen';

const COUNTING_FLAGS = ['paid', 'countsAsWork', 'isExcused'] as const;
const MONEY_S3_TYPES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

const formSchema = interruptionTypeInputSchema.required().extend({
  flexiCode: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(interruptionTypeSchema.shape.flexiCode),
});

export function InterruptionTypeFormScreen({
  route,
}: ScreenProps<'InterruptionTypeForm'>): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation();
  const [saveType] = useSaveInterruptionTypeMutation();
  const [deleteType] = useDeleteInterruptionTypeMutation();
  const initialValues = type ?? { ...UNPAID_TYPE, code: '', name: '' };
  const displayName = type ? describeInterruptionType(t, type).label : '';
  const form = useZodForm(formSchema, {
    ...initialValues,
    name: displayName,
    flexiCode: initialValues.flexiCode ?? '',
  });
  const isToil = initialValues.code === TOIL_CODE;
  const moneyS3Options = [
    { value: null, label: t('admin.interruptionTypes.unmapped') },
    ...MONEY_S3_TYPES.map(value => ({ value, label: t(`admin.moneyS3Types.${value}`) })),
  ];

  // Storing the translation of a default name would show it to users of every language.
  function submitType(input: z.output<typeof formSchema>): Promise<unknown> {
    const name = input.name === displayName ? initialValues.name : input.name;
    return saveType({ ...input, name, id: type?.id }).unwrap();
  }

  return (
    <CatalogFormScreen
      catalogName="interruptionTypes"
      item={type && { ...type, name: displayName }}
      form={form}
      isBuiltIn={isReservedCode(initialValues.code)}
      onSave={submitType}
      onDelete={id => deleteType(id).unwrap()}
    >
      {isToil && <Notice message={t('admin.interruptionTypes.toilNotice')} />}
      <FieldFrame
        label={t('admin.interruptionTypes.counting')}
        hint={type && !isToil ? t('admin.interruptionTypes.recalculationHint') : undefined}
      >
        <RowGroup>
          {COUNTING_FLAGS.map(flag => (
            <FormField key={flag} form={form} name={flag}>
              {field => (
                <SwitchRow
                  label={t(`admin.interruptionTypes.${flag}`)}
                  hint={t(`admin.interruptionTypes.${flag}Hint`)}
                  isDisabled={isToil}
                  {...field}
                />
              )}
            </FormField>
          ))}
        </RowGroup>
      </FieldFrame>
      <FormTextField
        form={form}
        name="flexiCode"
        label={t('admin.interruptionTypes.flexiCode')}
        hint={t('admin.interruptionTypes.flexiCodeHint')}
        placeholder={t('admin.interruptionTypes.unmapped')}
        icon={Send}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField form={form} name="moneyS3Type">
        {field => (
          <SelectField<number | null>
            label={t('admin.interruptionTypes.moneyS3Type')}
            icon={FileCode}
            options={moneyS3Options}
            {...field}
          />
        )}
      </FormField>
    </CatalogFormScreen>
  );
}
