import type {SheetVisibility} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import Sheet from '../shared/Sheet';
import InvitationLink, {type InvitationLinkProps} from './InvitationLink';

interface InviteSheetProps<Args> extends SheetVisibility, InvitationLinkProps<Args> {}

/** The invitation link of a plan or a group. It is requested each time that the sheet opens. */
export default function InviteSheet<Args>({
  isVisible,
  onClose,
  ...linkProps
}: InviteSheetProps<Args>): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet title={t('invite.title')} isVisible={isVisible} onClose={onClose}>
      <InvitationLink {...linkProps} />
    </Sheet>
  );
}
