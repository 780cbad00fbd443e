import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useCommand} from '../../hooks/useCommand';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import type {LocalPhoto, PhotoSource} from '../../platform/PhotoGateway';
import {pickCompressedPhoto} from '../../store/photos/requests';
import OptionsSheet, {type SheetOption} from '../shared/OptionsSheet';

interface PhotoSourceSheetProps extends SheetVisibility {
  /** Receives the compressed photo. A denied permission or an unsupported file shows a notice instead. */
  onSelect: (photo: LocalPhoto) => void;
  /** Adds the option to remove the current photo. */
  onRemove?: () => void;
}

export default function PhotoSourceSheet({
  isVisible,
  onClose,
  onSelect,
  onRemove,
}: PhotoSourceSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const selection = useCommand(pickCompressedPhoto);

  function openPicker(source: PhotoSource): void {
    selection.run(source, {
      onSuccess(result) {
        if (result.status === 'compressed') onSelect(result.photo);
      },
    });
  }

  const options: SheetOption[] = [
    {label: t('photo.camera'), icon: faCamera, onSelect: () => openPicker('camera')},
    {label: t('photo.gallery'), icon: faImage, onSelect: () => openPicker('gallery')},
  ];
  if (onRemove)
    options.push({
      label: t('photo.remove'),
      icon: faTrash,
      isDestructive: true,
      onSelect: onRemove,
    });

  return (
    <OptionsSheet
      title={t('photo.sourceTitle')}
      isVisible={isVisible}
      onClose={onClose}
      options={options}
    />
  );
}
