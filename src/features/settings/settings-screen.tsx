import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CarFront from 'lucide-react-native/icons/car-front';
import FileInput from 'lucide-react-native/icons/file-input';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { INDEPENDENCE_NOTICE } from '@/config/notices';
import { BackupReminder } from '@/features/backup/backup-reminder';
import { useRateTableSummary } from '@/features/rates/hooks';
import { AiReadingRow } from '@/features/receipt-reading/ai-reading-row';
import { useVehicles } from '@/features/vehicles/hooks';
import { formatCount } from '@/lib/count-format';

import { APP_VERSION_TEXT } from './app-version';
import { APPEARANCE_LABELS, useAppearance } from './appearance';
import { StorageCard } from './storage-card';

type LinkRowProps = { href: Href; icon: LucideIcon; title: string; subtitle?: string | null };

function LinkRow({ href, icon, title, subtitle }: LinkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

/** A row whose query fails has no subtitle, and the screen that it opens reports the failure. */
function AllowanceAndMileageRows(): ReactElement {
  const { data: rateTable } = useRateTableSummary();
  const { data: vehicles } = useVehicles();

  const rateTableText =
    rateTable &&
    `Table ${rateTable.version} · ${formatCount(rateTable.countryCount, 'country', 'countries')}`;
  const vehicleCountText = vehicles && formatCount(vehicles.length, 'vehicle');

  return (
    <RowGroup>
      <LinkRow href="/rates" icon={Globe} title="Daily rates" subtitle={rateTableText} />
      <LinkRow
        href="/rates/table"
        icon={FileInput}
        title="Rate table"
        subtitle="Import a newer rate file"
      />
      <LinkRow
        href="/vehicles"
        icon={CarFront}
        title="Vehicles"
        subtitle={vehicles?.length === 0 ? 'None added yet' : vehicleCountText}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const appearance = useAppearance();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <BackupReminder />
        <StorageCard />

        <SectionHeader title="Receipts" />
        <RowGroup>
          <AiReadingRow />
          <LinkRow href="/ai-reading" icon={KeyRound} title="AI provider and key" />
        </RowGroup>

        <SectionHeader title="Allowance and mileage" />
        <AllowanceAndMileageRows />

        <SectionHeader title="App" />
        <RowGroup>
          <LinkRow href="/backup" icon={Archive} title="Backup and restore" />
          <LinkRow
            href="/appearance"
            icon={SunMoon}
            title="Appearance"
            subtitle={APPEARANCE_LABELS[appearance]}
          />
          <LinkRow href="/about" icon={Info} title="About Daysack" subtitle={APP_VERSION_TEXT} />
        </RowGroup>

        <Text size="secondary" color="text-muted" className="mt-4 px-6 text-center">
          {INDEPENDENCE_NOTICE}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
