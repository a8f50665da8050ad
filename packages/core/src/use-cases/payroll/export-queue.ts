export interface ExportTask {
  companyId: string;
}

export interface ExportQueue {
  /** False when the host has no connection to a business system. */
  hasBusinessSystem: boolean;
  /**
   * Schedules the company's pending exports. Resolves once the task is stored, or has run. Tasks of
   * one company never overlap, so old figures cannot overwrite newer ones in the business system.
   */
  enqueueExport(task: ExportTask): Promise<void>;
}
