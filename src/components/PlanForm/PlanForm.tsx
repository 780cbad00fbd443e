import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {LIMITS} from '@nowish/contract';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {usePlaceDescription} from '../../hooks/usePlaceDescription';
import {useFieldSetter, usePlanDraft} from '../../hooks/usePlanDraft';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs, selectDeviceLocale} from '../../store/device/selectors';
import {pickCompressedPhoto} from '../../store/photos/requests';
import {
  getChangedFields,
  validatePlanForm,
  type PlanFormErrorKeys,
} from '../../store/planForm/draftRules';
import {draftDiscarded, planFormOpened} from '../../store/planForm/slice';
import {SIZES, SPACING} from '../../theme';
import type {PlanFormSource} from '../../types/PlanFormValues';
import {getSupportedTimeZone} from '../../utils/timeZone';
import OfflineBanner from '../AppShell/OfflineBanner';
import FreeCountLine from '../Availability/FreeCountLine';
import CoverPhoto from '../PlanDetail/CoverPhoto';
import DiscardGuard from '../shared/DiscardGuard';
import ListGroup from '../shared/ListGroup';
import Screen from '../shared/Screen';
import ScreenHeader from '../shared/ScreenHeader';
import SwitchRow from '../shared/SwitchRow';
import AudienceField from './AudienceField';
import CapacityField from './CapacityField';
import CategoryField from './CategoryField';
import CoverField from './CoverField';
import DurationField from './DurationField';
import MoreOptionsField from './MoreOptionsField';
import PitchField from './PitchField';
import PlaceField from './PlaceField';
import PlacePreview from './PlacePreview';
import RestoredDraftNotice from './RestoredDraftNotice';
import StartField from './StartField';
import SubmitFooter from './SubmitFooter';
import {usePlanSubmission} from './usePlanSubmission';

interface PlanFormProps {
  source: PlanFormSource;
}

export default function PlanForm({source}: PlanFormProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const editor = usePlanDraft(source);
  const {draftKey, sourcePlan, editedPlan, values, changeValues} = editor;
  const {submitValues, isPending, isSaved, failure} = usePlanSubmission(editor);
  const {placeName, geocode} = usePlaceDescription(values.place);
  const clientId = editor.draft?.clientId;
  const {startUpload, pendingUpload} = usePhotoUpload(
    coverUrl => changeValues({coverUrl}, clientId),
    clientId,
  );
  const isCompressing = useCommand(pickCompressedPhoto).isPending;
  const isUploading = isCompressing || pendingUpload !== undefined;
  const deviceLocale = useAppSelector(selectDeviceLocale);
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const scrollRef = useRef<ScrollView>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const timeZone = getSupportedTimeZone(geocode ?? sourcePlan ?? deviceLocale);
  const isEdit = editedPlan !== undefined;
  const isPrefilled = sourcePlan !== undefined || source.suggestedCategory !== undefined;
  const coverUri = pendingUpload?.uri ?? values.coverUrl;
  const errorKeys = validatePlanForm(values, {timeZone, nowMs}, editedPlan);
  const setPitch = useFieldSetter(editor, 'pitch');
  const setCategory = useFieldSetter(editor, 'category');
  const setPlace = useFieldSetter(editor, 'place');
  const setStart = useFieldSetter(editor, 'start');
  const setDuration = useFieldSetter(editor, 'durationMin');
  const setCapacity = useFieldSetter(editor, 'capacity');

  useLayoutEffect(() => {
    dispatch(planFormOpened(draftKey));
    if (isEdit) return () => void dispatch(draftDiscarded(draftKey));
  }, [dispatch, draftKey, isEdit]);

  function hasUnsavedEdits(): boolean {
    const {place} = values;
    if (!editedPlan || !place || isSaved) return false;
    const context = {timeZone, nowMs, generatedPlaceName: placeName};
    return Object.keys(getChangedFields(editedPlan, {...values, place}, context)).length > 0;
  }

  function getError(field: keyof PlanFormErrorKeys): string | undefined {
    const errorKey = errorKeys[field];
    return areErrorsVisible && errorKey ? t(errorKey) : undefined;
  }

  const openPlacePicker = useCallback(
    () => navigation.navigate('PlacePicker', source),
    [navigation, source],
  );

  function handleSubmit(): void {
    const {place} = values;
    const isValid = place !== null && Object.keys(errorKeys).length === 0;
    setAreErrorsVisible(!isValid);
    if (errorKeys.pitch) scrollRef.current?.scrollTo({y: 0, animated: false});
    else Keyboard.dismiss();
    if (isValid) submitValues({...values, place}, geocode);
  }

  return (
    <Screen
      isScrollable
      surface="card"
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader
            variant="compact"
            title={t(editedPlan ? 'planForm.editTitle' : 'planForm.createTitle')}
            onClose={() => navigation.goBack()}
          />
          <OfflineBanner />
        </>
      }
      footer={
        <SubmitFooter
          isEdit={isEdit}
          isWeekly={values.isWeekly}
          isPending={isPending}
          isUploading={isUploading}
          failure={failure}
          onSubmit={handleSubmit}
        />
      }>
      {/* A success deletes the draft, so an edit during the request would be lost. */}
      <View style={isPending && styles.locked}>
        <View style={styles.pitchSection}>
          <RestoredDraftNotice draftKey={draftKey} draft={editor.draft} />
          <CategoryField value={values.category} onChange={setCategory} />
          {!isEdit && values.audience !== 'invite' && <FreeCountLine category={values.category} />}
          <PitchField
            value={values.pitch}
            suggestionCategory={isPrefilled ? null : values.category}
            isEditable={!isPending}
            error={getError('pitch')}
            onChange={setPitch}
          />
        </View>
        <ListGroup>
          <PlaceField
            value={values.place}
            placeName={placeName}
            isPublic={values.audience === 'public'}
            error={getError('place')}
            onChange={setPlace}
            onOpenPicker={openPlacePicker}
          />
          <StartField
            value={values.start}
            timeZone={timeZone}
            nowMs={nowMs}
            error={errorKeys.startAt && t(errorKeys.startAt)}
            onChange={setStart}
          />
          <View style={styles.options}>
            <DurationField value={values.durationMin} onChange={setDuration} />
            <CapacityField
              value={values.capacity}
              minValue={Math.max(LIMITS.capacity.min, editedPlan?.goingCount ?? 0)}
              error={getError('capacity')}
              onChange={setCapacity}
            />
            <CoverField
              hasCover={values.coverUrl !== null}
              isUploading={isUploading}
              onSelect={startUpload}
              onRemove={() => changeValues({coverUrl: null})}
            />
          </View>
          <AudienceField
            audience={values.audience}
            groupId={values.groupId}
            editedPlan={editedPlan}
            onChange={changeValues}
          />
          {sourcePlan &&
            !isEdit &&
            (!sourcePlan.hasSuccessor || values.previousPlanId !== null) && (
              <SwitchRow
                icon={faUserGroup}
                title={t('planForm.inviteSamePeople')}
                subtitle={t('planForm.inviteSamePeopleHint')}
                isOn={values.previousPlanId !== null}
                onChange={isOn => changeValues({previousPlanId: isOn ? sourcePlan.id : null})}
              />
            )}
          <MoreOptionsField
            editor={editor}
            errorKeys={errorKeys}
            timeZone={timeZone}
            nowMs={nowMs}
          />
        </ListGroup>
        <View style={styles.previews}>
          {coverUri !== null && (
            <CoverPhoto uri={coverUri} uploadFraction={pendingUpload?.fraction} />
          )}
          <PlacePreview
            value={values.place}
            placeName={placeName}
            category={values.category}
            onPress={openPlacePicker}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedChanges={hasUnsavedEdits()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: {gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md},
  locked: {pointerEvents: 'none'},
  pitchSection: {gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs},
  // Each option draws its top and left hairlines, and the outermost ones overlap the section's edges.
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SIZES.hairline,
    marginLeft: -SIZES.hairline,
  },
});
