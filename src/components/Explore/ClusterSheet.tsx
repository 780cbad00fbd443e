import {useTranslation} from 'react-i18next';
import type {SheetVisibility} from '../../hooks/useSheet';
import Sheet from '../shared/Sheet';
import ClusterPlanList from './ClusterPlanList';

interface ClusterSheetProps extends SheetVisibility {
  planIds: string[];
}

/** Lists a cluster that zooming in cannot separate. It reappears after a visit to one of its plans. */
export default function ClusterSheet({
  planIds,
  isVisible,
  onClose,
}: ClusterSheetProps): React.JSX.Element {
  const {t} = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('map.plansHere', {count: planIds.length})}
      isPadded={false}
      onClose={onClose}>
      <ClusterPlanList planIds={planIds} />
    </Sheet>
  );
}
