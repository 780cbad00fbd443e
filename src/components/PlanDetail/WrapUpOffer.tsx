import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {getPlanEndMs} from '@nowish/contract';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectWrapUpPlan} from '../../store/planDetail/selectors';
import {wrapUpOffered, wrapUpPlanChanged} from '../../store/planDetail/slice';
import {CATEGORY_EMOJI, MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import Divider from '../shared/Divider';
import IconButton from '../shared/IconButton';
import ListRow from '../shared/ListRow';

/** A row of Explore that leads to the wrap-up of a plan that ended before this launch. It is shown once. */
export default function WrapUpOffer(): React.JSX.Element | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isScreenVisible = useIsScreenVisible();
  const plan = useAppSelector(selectWrapUpPlan);

  useEffect(() => {
    if (plan && isScreenVisible) dispatch(wrapUpOffered(getPlanEndMs(plan)));
  }, [dispatch, isScreenVisible, plan]);

  function dismissOffer(): void {
    dispatch(wrapUpPlanChanged(null));
  }

  if (!plan) return null;
  return (
    <View role="group" aria-label={t('wrapUp.offerLabel')}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <ListRow
          icon={CATEGORY_EMOJI[plan.category]}
          title={t('wrapUp.offerTitle')}
          subtitle={plan.pitch}
          subtitleLineCount={1}
          onPress={() => {
            dismissOffer();
            navigation.navigate('PlanDetail', {planId: plan.id});
          }}
          action={
            <IconButton
              icon={faXmark}
              color="secondary"
              label={t('common.dismiss')}
              onPress={dismissOffer}
            />
          }
        />
      </MaxFontScaleContext>
      <Divider />
    </View>
  );
}
