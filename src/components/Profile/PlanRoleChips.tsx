import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import Chip from '../shared/Chip';
import {useOptimisticPress} from '../shared/useOptimisticPress';

const ROLES = ['hosting', 'going'] as const;
export type OwnPlanRole = (typeof ROLES)[number];

interface PlanRoleChipsProps {
  value: OwnPlanRole;
  onChange: (role: OwnPlanRole) => void;
}

export default function PlanRoleChips({value, onChange}: PlanRoleChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const [selectedRole, handlePress] = useOptimisticPress(value);
  return (
    <View role="radiogroup" aria-label={t('profile.myPlans')} style={styles.row}>
      {ROLES.map(role => (
        <Chip
          key={role}
          label={t(`attendance.${role}`)}
          isSelected={role === selectedRole}
          onPress={() => handlePress(role, () => onChange(role))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: SPACING.xs}});
