import type {RecentPerson} from '@nowish/contract';
import {useFormatter} from '../../hooks/useFormatter';
import {useTranslation} from '../../hooks/useTranslation';
import Avatar from '../shared/Avatar';
import ListRow from '../shared/ListRow';

interface RecentPersonRowProps {
  person: RecentPerson;
  isBlocked: boolean;
  onPress: () => void;
}

export default function RecentPersonRow({
  person,
  isBlocked,
  onPress,
}: RecentPersonRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const details = [
    person.role !== 'attendee' && t(`settings.recentPersonRole.${person.role}`),
    formatter.formatDate(Date.parse(person.sharedAt), {day: 'numeric', month: 'short'}),
    person.planPitch,
  ];
  return (
    <ListRow
      title={person.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      leading={<Avatar user={person} />}
      value={isBlocked ? t('block.blocked') : undefined}
      onPress={onPress}
    />
  );
}
