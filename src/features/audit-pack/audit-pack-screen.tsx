import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenScrollView, useBottomPadding } from '@/components/ui/screen';
import { SectionList } from '@/components/ui/section-list';
import { CardSkeleton } from '@/components/ui/skeleton';

import { describeMissingEvidence } from './audit-claim';
import type { AuditPack } from './audit-pack';
import { useAuditPack } from './hooks';
import { MissingEvidenceRow } from './missing-evidence-row';
import { PackOverview } from './pack-overview';
import { PackShareOptions } from './pack-share-options';

const TITLE = 'Audit pack';

function EmptyPack({ eventId }: { eventId: string }): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={FileText}
        title="Nothing to share yet"
        message="An audit pack puts this event’s claims, receipts and journeys in one file, ready for an auditor."
      >
        <Button
          label="Add claim"
          icon={Plus}
          onPress={() => router.navigate({ pathname: '/claims/new', params: { eventId } })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

function PackPreview({ pack }: { pack: AuditPack }): ReactElement {
  const bottomPadding = useBottomPadding();
  const incompleteClaims = pack.claims.filter((claim) => describeMissingEvidence(claim) !== null);

  return (
    <SectionList
      header={
        <>
          <PackOverview pack={pack} incompleteCount={incompleteClaims.length} />
          <PackShareOptions pack={pack} />
        </>
      }
      sections={[
        { key: 'incomplete', header: { title: 'Receipts to add' }, rows: incompleteClaims },
      ]}
      getRowKey={(claim) => claim.id}
      renderRow={(claim) => <MissingEvidenceRow claim={claim} />}
      bottomPadding={bottomPadding}
    />
  );
}

export function AuditPackScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordLoader
      query={useAuditPack(id)}
      title={TITLE}
      recordName="event"
      skeleton={<CardSkeleton />}
    >
      {(pack) => (
        <Screen>
          <StackHeader title={TITLE} />
          {pack.claims.length > 0 || pack.journeys.length > 0 ? (
            <PackPreview pack={pack} />
          ) : (
            <EmptyPack eventId={id} />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
