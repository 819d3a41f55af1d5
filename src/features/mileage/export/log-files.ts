import { getLocalDate } from '@/lib/calendar-date';
import { createPdfFile, createTextFile, type ExportFile } from '@/lib/export/export-file';
import type { Services } from '@/lib/services/types';

import { buildLogCsv } from './log-csv';
import { renderLogDocument } from './log-document';
import { buildLogText } from './log-text';
import type { MileageLog } from './queries';

export function createLogPdf(services: Services, log: MileageLog): Promise<ExportFile> {
  return createPdfFile(services, {
    title: `Mileage log ${log.summary.taxYear}`,
    markup: renderLogDocument(log, getLocalDate(services.clock.getNow())),
  });
}

export function createLogCsv(services: Services, log: MileageLog): Promise<ExportFile> {
  return createTextFile(services, {
    title: `Mileage log ${log.summary.taxYear}`,
    extension: 'csv',
    text: buildLogCsv(log.journeys),
  });
}

export function createLogText(services: Services, log: MileageLog): Promise<ExportFile> {
  return createTextFile(services, {
    title: `Mileage summary ${log.summary.taxYear}`,
    extension: 'txt',
    text: buildLogText(log, getLocalDate(services.clock.getNow())),
  });
}
