import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {draftReset, type PlanDraft} from '../../store/planForm/slice';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';

interface RestoredDraftNoticeProps {
  draftKey: string;
  draft: PlanDraft | undefined;
}

/** Empty unless the form opened with unsaved changes. */
export default function RestoredDraftNotice({
  draftKey,
  draft,
}: RestoredDraftNoticeProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const [restoredClientId] = useState(
    draft && Object.keys(draft.changes).length > 0 ? draft.clientId : null,
  );
  if (draft?.clientId !== restoredClientId) return null;
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="text" style={styles.message}>
        {t('planForm.draftRestored')}
      </AppText>
      <Button
        label={t('planForm.discardDraft')}
        variant="text"
        size="small"
        onPress={() => dispatch(draftReset(draftKey))}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: 14,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    message: {flex: 1},
  });
