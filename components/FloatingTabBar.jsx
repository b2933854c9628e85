import { View } from 'react-native';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout.js';
import { palette } from '../constants/palette.js';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

const BAR_STYLE = {
  height: TAB_BAR_HEIGHT,
  left: TAB_BAR_MARGIN,
  right: TAB_BAR_MARGIN,
  boxShadow: '0 4px 12px rgba(17, 24, 39, 0.25)',
};

function TabItem({ name, icon, badgeCount, isSelected, onPress }) {
  const color = isSelected ? palette.white : palette.green[300];
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} to do` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw`flex-1 items-center justify-center gap-0.5`}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {badgeCount > 0 && (
          <View
            style={tw`absolute -top-1 left-4 min-w-4.5 h-4.5 px-1 rounded-full bg-yellow-300 items-center justify-center`}
          >
            <AppText variant="label" weight="bold" allowFontScaling={false} numberOfLines={1}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="label" allowFontScaling={false} style={{ color }}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets, icons, badgeCounts = {} }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        tw`absolute flex-row px-1 rounded-3xl bg-green-900`,
        BAR_STYLE,
        { bottom: Math.max(insets.bottom, TAB_BAR_MARGIN) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabItem
          key={route.key}
          name={route.name}
          icon={icons[route.name]}
          badgeCount={badgeCounts[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}
