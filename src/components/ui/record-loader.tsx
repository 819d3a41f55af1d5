import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState, MissingRecordState } from './error-state';
import { StackHeader } from './header';
import { Screen, ScreenScrollView } from './screen';
import { RowsSkeleton } from './skeleton';

type RecordLoaderProps<Data> = {
  /** Resolves to null when the record does not exist. */
  query: UseQueryResult<Data | null>;
  title: string;
  /** In lower case, as in "This claim is no longer here". */
  recordName: string;
  skeleton?: ReactElement;
  children: (data: Data) => ReactElement;
};

/** Renders a stacked screen's loading, error and deleted states until its record is available. */
export function RecordLoader<Data>({
  query,
  title,
  recordName,
  skeleton = <RowsSkeleton />,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {query.isPending && skeleton}
        {query.isError && (
          <ErrorState title={`Couldn’t load this ${recordName}`} onRetry={query.refetch} />
        )}
        {query.isSuccess && <MissingRecordState recordName={recordName} />}
      </ScreenScrollView>
    </Screen>
  );
}
