import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector, useAppStore} from '../../hooks/useStore';
import {selectWrapUpPeriod, selectWrapUpPlan} from '../../store/planDetail/selectors';
import {wrapUpOffered} from '../../store/planDetail/slice';
import {CATEGORY_EMOJI, MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import Divider from '../shared/Divider';
import IconButton from '../shared/IconButton';
import ListRow from '../shared/ListRow';

/** A row of Explore that leads to the wrap-up of a plan that ended before this launch. It is shown once. */
export default function WrapUpOffer(): React.JSX.Element | null {
  const {t} = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isScreenVisible = useIsScreenVisible();
  const [period] = useState(() => selectWrapUpPeriod(store.getState()));
  const [isDismissed, setIsDismissed] = useState(false);
  const plan = useAppSelector(state => selectWrapUpPlan(state, period));
  const isShown = plan !== undefined && isScreenVisible;

  useEffect(() => {
    if (isShown) dispatch(wrapUpOffered(period.endMs));
  }, [dispatch, isShown, period]);

  if (!plan || isDismissed) return null;
  return (
    <View role="group" aria-label={t('wrapUp.offerLabel')}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <ListRow
          icon={CATEGORY_EMOJI[plan.category]}
          title={t('wrapUp.offerTitle')}
          subtitle={plan.pitch}
          subtitleLineCount={1}
          onPress={() => {
            setIsDismissed(true);
            navigation.navigate('PlanDetail', {planId: plan.id});
          }}
          action={
            <IconButton
              icon={faXmark}
              color="secondary"
              label={t('common.dismiss')}
              onPress={() => setIsDismissed(true)}
            />
          }
        />
      </MaxFontScaleContext>
      <Divider />
    </View>
  );
}
