import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import type {LocalPhoto} from '../../platform/PhotoGateway';
import PhotoSourceSheet from '../Photos/PhotoSourceSheet';
import OptionButton from './OptionButton';

interface CoverFieldProps {
  hasCover: boolean;
  isUploading: boolean;
  onSelect: (photo: LocalPhoto) => void;
  onRemove: () => void;
}

export default function CoverField({
  hasCover,
  isUploading,
  onSelect,
  onRemove,
}: CoverFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <OptionButton
        label={t('planForm.cover')}
        value={t(hasCover ? 'planForm.change' : 'planForm.addCover')}
        actionIcon={faCamera}
        isDisabled={isUploading}
        onPress={sheet.open}
      />
      <PhotoSourceSheet
        {...sheet.props}
        onSelect={onSelect}
        onRemove={hasCover ? onRemove : undefined}
      />
    </>
  );
}
