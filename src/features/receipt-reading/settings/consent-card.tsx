import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getLocalDate, type Timestamp } from '@/lib/calendar-date';
import { formatDateWithYear } from '@/lib/date-format';

import { AiReadingSwitch } from '../ai-reading-switch';
import { AI_CONSENT_TEXT } from '../consent';
import { getReaderStatus, type ReaderSetup } from '../reader-setup';
import { READER_STATUS_TEXT } from '../status-text';

function formatConsentTime(consentAt: Timestamp): string {
  const timeFormatter = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });
  const time = timeFormatter.format(new Date(consentAt));

  return `You agreed on ${formatDateWithYear(getLocalDate(consentAt))} at ${time}.`;
}

export function ConsentCard({ setup }: { setup: ReaderSetup }): ReactElement {
  const status = getReaderStatus(setup);

  return (
    <RowGroup>
      <ListRow
        title="AI receipt reading"
        subtitle={READER_STATUS_TEXT[status]}
        leading={<IconTile icon={ScanText} tone={status === 'ready' ? 'accent' : 'neutral'} />}
        trailing={<AiReadingSwitch isOn={setup.aiEnabled} />}
      />
      <View className="gap-2 px-4 py-3">
        <Text size="secondary" color="text-muted">
          {AI_CONSENT_TEXT}
        </Text>
        {setup.aiConsentAt !== null && (
          <Text size="secondary" weight="medium">
            {formatConsentTime(setup.aiConsentAt)}
          </Text>
        )}
      </View>
    </RowGroup>
  );
}
