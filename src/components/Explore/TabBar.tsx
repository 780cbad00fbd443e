import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faMapLocationDot} from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import type {ExploreTabParamList} from '../../navigation/routes';
import {getTint, SIZES, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

const TABS = {
  Map: {icon: faMapLocationDot, labelKey: 'explore.mapTab'},
  Feed: {icon: faListUl, labelKey: 'explore.feedTab'},
} as const;

export default function TabBar({state, navigation, insets}: BottomTabBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);

  function openTab(routeKey: string, routeName: string): void {
    const event = navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const {icon, labelKey} = TABS[name as keyof ExploreTabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(key, name)}
            isRepeatable
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} size={20} color={color} />
            </View>
            <AppText variant="pill" color={color} maxFontSizeMultiplier={1.5}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {flex: 1, minHeight: SIZES.tabBar - SIZES.hairline, alignItems: 'center', gap: 3},
    pill: {width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15},
    selectedPill: {backgroundColor: getTint(colors.accent, 0.16)},
  });
