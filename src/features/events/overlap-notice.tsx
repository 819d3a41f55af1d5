import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { RetryNotice } from '@/components/ui/retry-notice';
import { formatCount } from '@/lib/count-format';

import type { EventDates } from './event-dates';
import { useOverlappingEvents } from './hooks';

type OverlapNoticeProps = { dates: EventDates; eventId: string | null };

export function OverlapNotice({ dates, eventId }: OverlapNoticeProps): ReactElement | null {
  const query = useOverlappingEvents(dates, eventId);
  if (query.isError) {
    return <RetryNotice title="Couldn’t check for overlapping events" onRetry={query.refetch} />;
  }

  const [firstEvent, ...otherEvents] = query.data ?? [];
  if (!firstEvent) {
    return null;
  }

  const titleSuffix =
    otherEvents.length > 0 ? ` and ${formatCount(otherEvents.length, 'other')}` : '';

  return (
    <Notice
      tone="info"
      icon={Layers}
      title={`Overlaps with ${firstEvent.name}${titleSuffix}`}
      message="Claim each shared day once, at the higher rate."
    />
  );
}
