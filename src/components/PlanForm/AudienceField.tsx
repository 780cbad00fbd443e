import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {AUDIENCES, LIMITS, type Audience} from '@nowish/contract';
import {memo, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useQuery} from '../../hooks/useQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectOwnGroups} from '../../store/groups/selectors';
import {api} from '../../store/requests/api';
import {SIZES, SPACING} from '../../theme';
import type {PlanFormValues} from '../../types/PlanFormValues';
import type {StoredPlan} from '../../types/StoredPlan';
import {AUDIENCE_ICONS} from '../Attendance/audienceIcons';
import GroupAvatar from '../Groups/GroupAvatar';
import Button from '../shared/Button';
import Hint from '../shared/Hint';
import IconTile from '../shared/IconTile';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import RadioRow from '../shared/RadioRow';
import SectionLabel from '../shared/SectionLabel';
import Sheet from '../shared/Sheet';

interface AudienceFieldProps {
  audience: Audience;
  groupId: string | null;
  editedPlan: StoredPlan | undefined;
  onChange: (changes: Partial<PlanFormValues>) => void;
}

/** "Who can join": the audience and, until the plan is posted, its group. */
export default memo(function AudienceField({
  audience,
  groupId,
  editedPlan,
  onChange,
}: AudienceFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const sheet = useSheet('audience');
  const needsGroups = !editedPlan && (sheet.props.isVisible || groupId !== null);
  const query = useQuery(
    api.listOwnGroups,
    needsGroups ? {limit: LIMITS.group.countPerUser} : null,
  );
  // A cached result can predate a group that the user has just created or joined.
  const groups = useAppSelector(selectOwnGroups);
  const groupName = editedPlan ? editedPlan.groupName : groups.find(({id}) => id === groupId)?.name;
  const hasLeftGroup =
    groupId !== null &&
    groupName === undefined &&
    query.result !== undefined &&
    !query.isFetching &&
    !query.failure;
  const isPublicAllowed =
    !editedPlan || editedPlan.audience === 'public' || editedPlan.canBecomePublic;
  const privateVisibility = groupId === null ? 'attendees' : 'group';
  const visibility = t(
    `audience.visibility.${audience === 'public' ? audience : privateVisibility}`,
  );

  useEffect(() => {
    if (hasLeftGroup) onChange({groupId: null});
  }, [hasLeftGroup, onChange]);

  return (
    <>
      <ListRow
        icon={AUDIENCE_ICONS[audience]}
        title={t('audience.title')}
        subtitle={groupName ? `${groupName} · ${visibility}` : visibility}
        value={t(`audience.label.${audience}`)}
        isValueProminent
        onPress={sheet.open}
      />
      <Sheet
        title={t('audience.title')}
        isPadded={false}
        {...sheet.props}
        footer={<Button label={t('common.done')} onPress={sheet.props.onClose} />}>
        <ListGroup role="radiogroup" aria-label={t('audience.title')} style={styles.firstGroup}>
          {AUDIENCES.map(option => {
            const isDisabled = option === 'public' && !isPublicAllowed;
            return (
              <RadioRow
                key={option}
                icon={AUDIENCE_ICONS[option]}
                title={t(`audience.label.${option}`)}
                subtitle={t(
                  isDisabled ? 'audience.publicUnavailable' : `audience.description.${option}`,
                )}
                isSelected={option === audience}
                isDisabled={isDisabled}
                onPress={() => onChange({audience: option})}
              />
            );
          })}
        </ListGroup>
        <Hint icon={faEye} text={visibility} variant="caption" style={styles.visibility} />
        {query.failure && <QueryStatus query={query} />}
        {!editedPlan && groups.length > 0 && (
          <>
            <SectionLabel label={t('audience.groups')} />
            <ListGroup role="radiogroup" aria-label={t('audience.groups')}>
              <RadioRow
                leading={<IconTile icon={faMinus} tone="muted" />}
                title={t('audience.noGroup')}
                isSelected={groupId === null}
                onPress={() => onChange({groupId: null})}
              />
              {groups.map(group => (
                <RadioRow
                  key={group.id}
                  leading={<GroupAvatar group={group} size={32} />}
                  title={group.name || t('groups.unnamed')}
                  subtitle={t(
                    group.id === groupId ? 'audience.invitedMemberCount' : 'groups.memberCount',
                    {count: group.memberCount},
                  )}
                  isSelected={group.id === groupId}
                  onPress={() =>
                    onChange({groupId: group.id, audience: groupId === null ? 'invite' : audience})
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  firstGroup: {marginTop: -SIZES.hairline},
  visibility: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md},
});
