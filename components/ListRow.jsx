import { View } from 'react-native';
import { palette } from '../constants/palette.js';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { IconTile } from './IconTile.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A card with `icon` or `leading`, a title and a subtitle. `trailing` is part of the pressable area and defaults
 * to a chevron; `action` is a separate control beside it. Other props go to the pressable area.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  action,
  onPress,
  tone,
  stripe,
  style,
  ...touchableProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined && !action;
  return (
    <Card tone={tone} stripe={stripe} style={[tw`p-0 flex-row items-center`, style]}>
      <Container
        onPress={onPress && (() => onPress())}
        style={tw.style('flex-1 flex-row items-center gap-3 px-3.5 py-3 min-h-14', Boolean(action) && 'pr-2')}
        {...touchableProps}
      >
        {icon ? <IconTile icon={icon} /> : leading}
        <View style={tw`flex-1`}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" tone={tone === 'gray' ? 'secondary' : 'muted'}>
              {subtitle}
            </AppText>
          )}
        </View>
        {hasChevron ? <Icon name="chevron-forward" size={18} color={palette.gray[500]} /> : trailing}
      </Container>
      {Boolean(action) && <View style={tw`pr-3 py-1.5`}>{action}</View>}
    </Card>
  );
}
