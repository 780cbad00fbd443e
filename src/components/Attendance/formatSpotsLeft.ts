import type {PlanFacts} from '@nowish/contract';
import type {TFunction} from 'i18next';

/** Returns "2 of 6 spots left", "Full", or null without a capacity. */
export function formatSpotsLeft({capacity, goingCount}: PlanFacts, t: TFunction): string | null {
  if (capacity === null) return null;
  const count = capacity - goingCount;
  return count > 0 ? t('attendance.spotsLeft', {count, capacity}) : t('attendance.full');
}
