import {faDiamondTurnRight} from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import type {Coordinates} from '@nowish/contract';
import {useCommand} from '../../hooks/useCommand';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {openExternalUrl} from '../../store/navigation/requests';
import {findDirectionsLinks} from '../../store/planDetail/requests';
import type {DirectionsLink} from '../../utils/directions';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import OptionsSheet from '../shared/OptionsSheet';

interface DirectionsButtonProps {
  place: Coordinates;
  isIconOnly?: boolean;
}

/** Opens the maps app, or offers a choice when several are installed. */
export default function DirectionsButton({
  place,
  isIconOnly = false,
}: DirectionsButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const lookup = useCommand(findDirectionsLinks);
  const handoff = useCommand(openExternalUrl);
  const sheet = useSheet<DirectionsLink[]>();

  function handleLinks(availableLinks: DirectionsLink[]): void {
    const [firstLink, ...otherLinks] = availableLinks;
    if (firstLink && otherLinks.length === 0) handoff.run(firstLink.url);
    else sheet.open(availableLinks);
  }

  const buttonProps = {
    label: t('directions.title'),
    icon: faDiamondTurnRight,
    onPress: () => lookup.run(place, {onSuccess: handleLinks}),
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} color="accentText" />
      ) : (
        <Button {...buttonProps} variant="outlined" size="small" />
      )}
      <OptionsSheet
        title={t('directions.chooseApp')}
        {...sheet.props}
        options={(sheet.target ?? []).map(({appId, url}) => ({
          label: t(`directions.${appId}`),
          icon: faDiamondTurnRight,
          onSelect: () => handoff.run(url),
        }))}
      />
    </>
  );
}
