import {
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportResult,
} from '@tapsheet/core/api/employee-import';
import { DomainError } from '@tapsheet/core/errors';
import { useEffect, useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { useApiClient } from '../../hooks/useSession';
import { useImportEmployeesMutation } from '../../redux/api/import-endpoints';
import { toApiFailure } from '../../services/api/api-failure';
import type { PickedFile } from '../../services/files/file-system';

// Android's document providers disagree about the type of a CSV file.
const IMPORT_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

type ImportState =
  | { step: 'choose'; file?: PickedFile }
  | { step: 'preview'; file: PickedFile; preview: ImportResult }
  | { step: 'done'; file?: undefined; counts: ImportResult['counts'] };

export interface EmployeeImport {
  state: ImportState;
  chooseAction: AsyncAction;
  confirmAction: AsyncAction<[PickedFile]>;
  /** The failure of whichever action ran last. */
  error: unknown;
}

export function useEmployeeImport(): EmployeeImport {
  const { files, crashReporter } = useServices();
  const api = useApiClient();
  const [importEmployees, importMutation] = useImportEmployeesMutation();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const fileUri = state.file?.uri;

  // The picker's copy of the file holds wages, so it stays in the cache only while it is in use.
  useEffect(
    () => () => {
      if (fileUri) {
        files.deleteFile(fileUri).catch(crashReporter.reportError);
      }
    },
    [fileUri, files, crashReporter],
  );

  const chooseAction = useAsyncAction(async () => {
    const file = await files.pickFile(IMPORT_MIME_TYPES);
    if (!file) {
      return;
    }
    importMutation.reset();
    setState({ step: 'choose', file });
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new DomainError('payloadTooLarge', `file must be at most ${MAX_IMPORT_BYTES} bytes`);
    }
    setState({ step: 'preview', file, preview: await api.importEmployees(file, { dryRun: true }) });
  });

  const confirmAction = useAsyncAction(async (file: PickedFile) => {
    const { data: counts, error } = await importEmployees(file);
    if (counts) {
      setState({ step: 'done', counts });
      return;
    }
    const { code, details } = toApiFailure(error);
    if (code === 'invalidRows') {
      // The company has changed since the preview.
      setState({ step: 'preview', file, preview: importResultSchema.parse(details) });
    }
  });

  return { state, chooseAction, confirmAction, error: importMutation.error ?? chooseAction.error };
}
