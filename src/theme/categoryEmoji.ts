import type {Category} from '@nowish/contract';

export const CATEGORY_EMOJI: Record<Category, string> = {
  coffee: '☕',
  nightlife: '🍸',
  sports: '⚽',
  other: '✨',
};
