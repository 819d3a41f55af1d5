import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Tag from 'lucide-react-native/icons/tag';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Tone } from '@/components/ui/theme';
import { CLAIM_CATEGORIES, type ClaimCategory } from '@/lib/database/schema/claims';
import type { PickerOption } from '@/lib/services/types';

export const CATEGORIES: Record<ClaimCategory, { label: string; icon: LucideIcon; tone: Tone }> = {
  subsistence: { label: 'Subsistence', icon: Utensils, tone: 'accent' },
  accommodation: { label: 'Accommodation', icon: BedDouble, tone: 'violet' },
  travel: { label: 'Travel', icon: TrainFront, tone: 'info' },
  other: { label: 'Other', icon: Tag, tone: 'neutral' },
};

export const CATEGORY_OPTIONS: PickerOption<ClaimCategory>[] = CLAIM_CATEGORIES.map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));
