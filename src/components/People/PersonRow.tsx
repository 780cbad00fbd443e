import type {UserSummary} from '@nowish/contract';
import {memo} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {splitAtMatch} from '../../utils/splitAtMatch';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import ListRow from '../shared/ListRow';

interface PersonRowProps {
  person: UserSummary;
  subtitle?: string;
  /** The search text to highlight in the name. */
  searchText?: string;
  action?: React.ReactNode;
}

export default memo(function PersonRow({
  person,
  subtitle,
  searchText,
  action,
}: PersonRowProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const [prefix, match, suffix] = searchText
    ? splitAtMatch(person.displayName, searchText)
    : [person.displayName];
  return (
    <ListRow
      leading={<Avatar user={person} />}
      title={
        <>
          {prefix}
          <AppText variant="row" color="accentText">
            {match}
          </AppText>
          {suffix}
        </>
      }
      titleText={person.displayName}
      subtitle={subtitle}
      subtitleLineCount={1}
      action={action}
      onPress={() => navigation.navigate('Profile', {userId: person.id})}
    />
  );
});
