import type { CatalogItem } from '@tapsheet/core/model/catalog';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { FormProvider, useFormContext, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { FormField, FormTextField } from '../../../components/forms/FormField';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { ZodForm } from '../../../components/forms/useZodForm';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { CatalogName } from './CatalogListScreen';

type CommonValues = Pick<CatalogItem, 'name' | 'code' | 'active'>;

interface CommonFieldsProps extends PropsWithChildren {
  /** A built-in item keeps its code and cannot be deleted. */
  isBuiltIn?: boolean;
}

function CommonFields({ isBuiltIn, children }: CommonFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<CommonValues>();
  return (
    <>
      <FormTextField form={form} name="name" label={t('admin.fields.name')} icon={Tag} />
      <FormTextField
        form={form}
        name="code"
        label={t('admin.fields.code')}
        hint={t(isBuiltIn ? 'admin.fields.builtInCodeHint' : 'admin.fields.codeHint')}
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={isBuiltIn}
      />
      {children}
      <RowGroup>
        <FormField form={form} name="active">
          {field => (
            <SwitchRow
              label={t('admin.fields.active')}
              hint={t('admin.fields.activeHint')}
              {...field}
            />
          )}
        </FormField>
      </RowGroup>
    </>
  );
}

interface CatalogFormScreenProps<Input extends CommonValues, Output> extends CommonFieldsProps {
  catalogName: CatalogName;
  /** Undefined for a new item. */
  item: CatalogItem | undefined;
  form: ZodForm<Input, Output>;
  onSave: (values: Output) => Promise<unknown>;
  onDelete: (id: string) => Promise<CatalogItem>;
}

/** The form of a centre, job or interruption type. `children` are the catalog's own fields. */
export function CatalogFormScreen<Input extends CommonValues, Output>({
  catalogName,
  item,
  form,
  isBuiltIn,
  onSave,
  onDelete,
  children,
}: CatalogFormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const codeField = 'code' as FieldPath<Input>;

  async function saveItem(values: Output): Promise<void> {
    await onSave(values);
    showSuccessToast(t('common.saved'));
  }

  async function deleteItem(id: string): Promise<void> {
    const { deleted } = await onDelete(id);
    showSuccessToast(t(deleted ? 'admin.catalog.deleted' : `admin.${catalogName}.deactivated`));
    setIsDeleted(true);
  }

  return (
    <FormScreen
      title={t(`admin.${catalogName}.${item ? 'edit' : 'new'}`)}
      actions={
        item &&
        !isBuiltIn && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            isDisabled={!isOnline}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      form={form}
      onSubmit={saveItem}
      fieldByErrorCode={{ codeInUse: codeField, codeLocked: codeField, reservedCode: codeField }}
      isFinished={isDeleted}
    >
      <FormProvider {...form}>
        <CommonFields isBuiltIn={isBuiltIn}>{children}</CommonFields>
      </FormProvider>
      {item && isConfirmingDelete && (
        <ConfirmSheet
          title={t('admin.catalog.deleteTitle', { name: item.name })}
          message={t(`admin.${catalogName}.deleteMessage`)}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteItem(item.id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
