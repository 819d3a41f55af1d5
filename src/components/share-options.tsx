import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useId } from 'react';

import type { ExportFile } from '@/lib/export/export-file';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { getUserMessage } from '@/lib/user-error';

import { RowGroup } from './ui/card';
import { Icon } from './ui/icon';
import { IconTile } from './ui/icon-tile';
import { ListRow } from './ui/list-row';
import { SectionHeader } from './ui/section-header';
import { Spinner } from './ui/spinner';
import { showToast } from './ui/toast';

export type ShareOption<Source> = {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  createFile: (services: Services, source: Source) => Promise<ExportFile>;
};

type ShareOptionsProps<Source> = { options: readonly ShareOption<Source>[]; source: Source };

function reportCreationFailure(error: unknown): void {
  showToast({
    tone: 'danger',
    message: 'Couldn’t make the file',
    description: getUserMessage(error, 'Check your phone’s free space, then try again.'),
  });
}

function reportShareFailure(): void {
  showToast({ tone: 'danger', message: 'Couldn’t share the file', description: 'Try again.' });
}

/** One row for each file format. A press creates the file and opens the share sheet. */
export function ShareOptions<Source>({ options, source }: ShareOptionsProps<Source>): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutationKey = ['export', useId()];
  const creation = useMutation({
    mutationKey,
    mutationFn: (option: ShareOption<Source>) => option.createFile(services, source),
    onError: reportCreationFailure,
  });
  const { mutate: shareFile } = useMutation({
    mutationKey,
    mutationFn: ({ uri, mimeType }: ExportFile) => services.shareSheet.shareFile(uri, mimeType),
    onError: reportShareFailure,
  });

  function exportOption(option: ShareOption<Source>): void {
    // Unlike isPending, this count is current for a second press that precedes the next render.
    if (queryClient.isMutating({ mutationKey }) > 0) {
      return;
    }

    // This callback is skipped after an unmount, so the sheet does not open once the user has left.
    creation.mutate(option, { onSuccess: (file) => shareFile(file) });
  }

  return (
    <>
      <SectionHeader title="Share as" />
      <RowGroup>
        {options.map((option) => {
          const isBusy = creation.isPending && creation.variables.title === option.title;

          return (
            <ListRow
              key={option.title}
              aria-busy={isBusy}
              title={option.title}
              subtitle={option.subtitle}
              leading={<IconTile icon={option.icon} tone="accent" />}
              trailing={isBusy ? <Spinner /> : <Icon icon={Share} color="accent" />}
              onPress={() => exportOption(option)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
