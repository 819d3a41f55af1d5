import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

import { useClaimListStore } from './list-store';

const EMPTY_STATES = {
  all: {
    icon: ReceiptText,
    title: 'No claims yet',
    message: 'Add what you spend, with its receipt, and follow it from draft to paid.',
  },
  draft: {
    icon: CheckCheck,
    title: 'Nothing to submit',
    message: 'A new claim stays here as a draft until you submit it on JPA.',
  },
  due: {
    icon: CheckCheck,
    title: 'Nothing is due soon',
    message: 'No draft is overdue or close to its deadline.',
  },
  submitted: {
    icon: Send,
    title: 'Nothing waiting',
    message: 'When you have claimed on JPA, swipe the draft left to mark it submitted.',
  },
  paid: {
    icon: Banknote,
    title: 'Nothing paid yet',
    message: 'When the money arrives, swipe the submitted claim left to mark it paid.',
  },
};

export function ClaimsEmptyState({ onAddClaim }: { onAddClaim: () => void }): ReactElement {
  const { filter, searchText, setFilter } = useClaimListStore();

  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matching claims"
        message="Try another word from the description or the event’s name."
      >
        {filter !== 'all' && (
          <Button label="Search all claims" variant="surface" onPress={() => setFilter('all')} />
        )}
      </EmptyState>
    );
  }

  return (
    <EmptyState {...EMPTY_STATES[filter]}>
      {filter === 'all' ? (
        <Button label="Add claim" icon={Plus} onPress={onAddClaim} />
      ) : (
        <Button label="Show all claims" variant="surface" onPress={() => setFilter('all')} />
      )}
    </EmptyState>
  );
}
