export interface ExportTask {
  companyId: string;
  month: string;
  centreId: string | null;
}

export interface ExportQueue {
  /** Resolves once the task is stored, or has run, so that a restart cannot lose it. */
  enqueueExport(task: ExportTask): Promise<void>;
}
