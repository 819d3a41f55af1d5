import { useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';

import { type ShareOption, ShareOptions } from '@/components/share-options';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenScrollView, useBottomPadding } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { CardSkeleton } from '@/components/ui/skeleton';
import { formatDocumentPeriod } from '@/lib/export/print-document';
import { useToday } from '@/lib/today';

import { useMileageLog } from './hooks';
import { createLogCsv, createLogPdf, createLogText } from './log-files';
import { LogOverview } from './log-overview';
import { MissingPostcodeRow } from './missing-postcode-row';
import type { MileageLog } from './queries';
import { AddJourneyButton } from '../add-journey-button';
import { hasMissingPostcode } from '../postcode';
import { getTaxYear, getTaxYearRange, parseTaxYear, type TaxYear } from '../tax-year';

const SHARE_OPTIONS: ShareOption<MileageLog>[] = [
  {
    title: 'PDF log',
    subtitle: 'The full log, for HMRC',
    icon: FileText,
    createFile: createLogPdf,
  },
  {
    title: 'CSV spreadsheet',
    subtitle: 'One row for each journey',
    icon: FileSpreadsheet,
    createFile: createLogCsv,
  },
  {
    title: 'Text summary',
    subtitle: 'The figures for your claim',
    icon: TextAlignStart,
    createFile: createLogText,
  },
];

function EmptyLog({ taxYear }: { taxYear: TaxYear }): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Route}
        title="Nothing to export yet"
        message={`You have no journeys from\n${formatDocumentPeriod(getTaxYearRange(taxYear))}.\nAdd one, or choose another year.`}
      >
        <AddJourneyButton taxYear={taxYear} />
      </EmptyState>
    </ScreenScrollView>
  );
}

function LogPreview({ log }: { log: MileageLog }): ReactElement {
  const bottomPadding = useBottomPadding();
  const incompleteJourneys = log.journeys.filter(hasMissingPostcode);

  return (
    <SectionList
      header={
        <>
          <LogOverview relief={log.summary} incompleteCount={incompleteJourneys.length} />
          <ShareOptions options={SHARE_OPTIONS} source={log} />
        </>
      }
      sections={[
        { key: 'incomplete', header: { title: 'Postcodes to add' }, rows: incompleteJourneys },
      ]}
      getRowKey={(journey) => journey.id}
      renderRow={(journey) => <MissingPostcodeRow journey={journey} />}
      bottomPadding={bottomPadding}
    />
  );
}

export function ExportLogScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ taxYear?: string }>();
  const today = useToday();
  const taxYear = parseTaxYear(parameters.taxYear) ?? getTaxYear(today);
  const title = `Export ${taxYear}`;

  return (
    <RecordLoader
      query={useMileageLog(taxYear)}
      title={title}
      recordName="log"
      skeleton={<CardSkeleton />}
    >
      {(log) => (
        <Screen>
          <StackHeader title={title} />
          {log.journeys.length > 0 ? <LogPreview log={log} /> : <EmptyLog taxYear={taxYear} />}
        </Screen>
      )}
    </RecordLoader>
  );
}
