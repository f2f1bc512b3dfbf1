import { Pressable, View } from 'react-native';

import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';
import CountBadge from '../../indicators/countBadge';

/**
 * The `tabBar` of a bottom tab navigator. It reads the options `title`, `tabBarIconName` and
 * `tabBarBadge`.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 * @returns {import('react').ReactNode}
 */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();

  const selectTab = (route, isSelected) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIconName,
          tabBarBadge: badge,
        } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={badge ? t('common.tabWithBadge', { label: title, badge }) : title}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={`h-[30px] w-14 items-center justify-center rounded-full ${isSelected ? 'bg-sectionHeader' : 'bg-white'}`}
            >
              <Icon name={tabBarIconName} color={color} />
              <CountBadge count={badge} className="absolute -top-1 right-1" />
            </View>
            <AppText
              variant="tab"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

export default TabBar;
