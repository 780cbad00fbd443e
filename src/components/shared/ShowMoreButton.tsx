import type {Page} from '@nowish/contract';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {useTranslation} from '../../hooks/useTranslation';
import Button from './Button';

interface ShowMoreButtonProps {
  query: PagedQuery<Page<unknown>>;
}

export default function ShowMoreButton({query}: ShowMoreButtonProps): React.JSX.Element | null {
  const {t} = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('common.showMore')}
      variant="text"
      isBusy={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
