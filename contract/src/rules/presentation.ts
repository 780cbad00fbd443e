import type {Category} from '../schemas/category';
import {getGraphemes} from './text';

export const CATEGORY_EMOJI: Record<Category, string> = {
  coffee: '☕',
  nightlife: '🍸',
  sports: '⚽',
  other: '✨',
};

export function getInitials(displayName: string, maxCount: number): string {
  const words = displayName.trim().split(/\s+/, maxCount);
  return words
    .map(word => getGraphemes(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Gives a user the same avatar colour in the app and in a browser. */
export function getColorIndex(id: string, colorCount: number): number {
  return Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0) % colorCount;
}

/** Removes the slash or punctuation that a messenger took from the text after a share link. */
export function trimLinkSuffix(path: string): string {
  return /^.*[a-z\d]/is.exec(path)?.[0] ?? '';
}
