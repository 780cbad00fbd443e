import {getMissingCount} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';

interface MinimumLabelProps {
  plan: StoredPlan;
  isMuted?: boolean;
}

/** "2 more needed", then "It's on". A text element, so it can be nested in another. */
export default function MinimumLabel({
  plan,
  isMuted = false,
}: MinimumLabelProps): React.JSX.Element {
  const {t} = useTranslation();
  const count = getMissingCount(plan);
  const color = count ? 'warning' : 'accentText';
  return (
    <AppText variant="strongCaption" color={isMuted ? 'secondary' : color}>
      {count ? t('minimum.missingCount', {count}) : t('minimum.reached')}
    </AppText>
  );
}
