/** Each list is in execution order. */
export const EXPORT_STAGES = ['readingRecords', 'copyingImages', 'compressing'] as const;
export const VALIDATION_STAGES = ['extracting', 'validatingRecords', 'validatingImages'] as const;
export const RESTORE_STAGES = ['installingImages', 'replacingRecords', 'cleaningUp'] as const;

export type Stage = (
  typeof EXPORT_STAGES | typeof VALIDATION_STAGES | typeof RESTORE_STAGES
)[number];

export type ReportStage = (stage: Stage) => void;

export const STAGE_LABELS: Record<Stage, string> = {
  readingRecords: 'Gathering your records',
  copyingImages: 'Copying receipts',
  compressing: 'Packing the file',
  extracting: 'Opening the file',
  validatingRecords: 'Checking every record',
  validatingImages: 'Checking every receipt',
  installingImages: 'Bringing in receipts',
  replacingRecords: 'Restoring your records',
  cleaningUp: 'Tidying up',
};
