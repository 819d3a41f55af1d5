import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ShareOption, ShareOptions } from '@/components/share-options';
import { Notice } from '@/components/ui/notice';

import type { AuditPack } from './audit-pack';
import { createPackPdf, MAX_PDF_IMAGE_COUNT } from './pack-pdf';
import { createPackZip } from './pack-zip';

const PDF_OPTION: ShareOption<AuditPack> = {
  title: 'PDF document',
  subtitle: 'Summary and receipts',
  icon: FileText,
  createFile: createPackPdf,
};

const ZIP_OPTION: ShareOption<AuditPack> = {
  title: 'ZIP file',
  subtitle: 'Summary, CSV and photos',
  icon: FolderArchive,
  createFile: createPackZip,
};

export function PackShareOptions({ pack }: { pack: AuditPack }): ReactElement {
  if (pack.imageCount <= MAX_PDF_IMAGE_COUNT) {
    return <ShareOptions options={[PDF_OPTION, ZIP_OPTION]} source={pack} />;
  }

  return (
    <>
      <ShareOptions options={[ZIP_OPTION]} source={pack} />
      <View className="pt-3">
        <Notice
          tone="info"
          title="Too many receipts for one PDF"
          message={`A phone can run out of memory making a PDF of more than ${MAX_PDF_IMAGE_COUNT} receipts. The ZIP holds them all.`}
        />
      </View>
    </>
  );
}
