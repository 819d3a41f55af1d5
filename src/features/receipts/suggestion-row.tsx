import Check from 'lucide-react-native/icons/check';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatPence } from '@/lib/money';

type SuggestionRowProps = {
  totalPence: number;
  /** The form's amount already equals totalPence. */
  isApplied: boolean;
  detail?: string;
  leading?: ReactNode;
  onApply: () => void;
};

export function SuggestionRow({
  totalPence,
  isApplied,
  detail,
  leading,
  onApply,
}: SuggestionRowProps): ReactElement {
  const totalText = formatPence(totalPence);

  return (
    <View className="flex-row items-center gap-3 p-4">
      {leading}
      <View accessible className="flex-1 items-start gap-0.5">
        {isApplied ? (
          <Badge label="Matches your amount" tone="accent" icon={Check} />
        ) : (
          <Badge label="Suggested, please check" tone="warning" icon={ScanText} />
        )}
        <Text size="figure" weight="bold">
          {totalText}
        </Text>
        {detail !== undefined && (
          <Text size="secondary" color="text-muted">
            {detail}
          </Text>
        )}
      </View>
      {!isApplied && (
        <Button label="Use" aria-label={`Use ${totalText}`} size="medium" onPress={onApply} />
      )}
    </View>
  );
}
