import { getLocalDate } from '@/lib/calendar-date';
import { createExportFile, type ExportFile, writeTextFile } from '@/lib/export/export-file';
import type { Services } from '@/lib/services/types';
import { getTemporaryUri } from '@/lib/temporary-files';

import { getImageFileName, listAvailableReceipts } from './audit-claim';
import { type AuditPack, getPackTitle } from './audit-pack';
import { buildClaimsCsv } from './claims-csv';
import { renderPackDocument } from './pack-document';

async function stageEntries(
  { clock, fileStore, pdfPrinter }: Services,
  pack: AuditPack,
  directoryUri: string,
): Promise<void> {
  const summaryMarkup = renderPackDocument(pack, getLocalDate(clock.getNow()));
  await pdfPrinter.printPdf(summaryMarkup, `${directoryUri}/Summary.pdf`);
  await writeTextFile(fileStore, `${directoryUri}/Claims.csv`, buildClaimsCsv(pack.claims));

  for (const claim of pack.claims) {
    for (const receipt of listAvailableReceipts(claim)) {
      await fileStore.copyFile(
        receipt.uri,
        `${directoryUri}/Receipts/${getImageFileName(claim, receipt)}`,
      );
    }
  }
}

export async function createPackZip(services: Services, pack: AuditPack): Promise<ExportFile> {
  const { archiver, fileStore, generateId } = services;
  const stagingUri = getTemporaryUri(fileStore, generateId());

  try {
    await stageEntries(services, pack, stagingUri);

    return await createExportFile(services, {
      title: getPackTitle(pack),
      extension: 'zip',
      writeFile: (uri) => archiver.zipDirectory(stagingUri, uri),
    });
  } finally {
    await fileStore.deleteDirectory(stagingUri);
  }
}
