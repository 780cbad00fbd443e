import {useTranslation} from '../../hooks/useTranslation';

/** Returns the name to show. The stored one is empty after a moderator's removal. */
export function useGroupName(name: string | null | undefined): string {
  const {t} = useTranslation();
  return name || t('groups.unnamed');
}
