import type {Category} from '@nowish/contract';
import {memo} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import type {PlaceChoice} from '../../types/PlanFormValues';
import PlaceMap from '../PlanDetail/PlaceMap';
import Card from '../shared/Card';
import Touchable from '../shared/Touchable';

interface PlacePreviewProps {
  value: PlaceChoice | null;
  placeName: string;
  category: Category;
  onPress: () => void;
}

const MAP_HEIGHT = 104;

export default memo(function PlacePreview({
  value,
  placeName,
  category,
  onPress,
}: PlacePreviewProps): React.JSX.Element | null {
  const {t} = useTranslation();
  if (!value) return null;
  return (
    <Touchable aria-label={t('planDetail.mapLabel', {place: placeName})} onPress={onPress}>
      <Card isPadded={false}>
        <PlaceMap place={{...value, name: placeName}} category={category} height={MAP_HEIGHT} />
      </Card>
    </Touchable>
  );
});
