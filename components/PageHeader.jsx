import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';

const MAX_LARGE_TITLE_LENGTH = 24;

export function PageHeader({ eyebrow, title, accent, action, children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const canGoBack = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0].key !== route.key,
  );
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={tw`px-5 pt-4 pb-4 gap-3`}>
      <View style={tw`flex-row items-center gap-2.5 min-h-12`}>
        {canGoBack && <IconButton isOnHeader icon="arrow-back" label="Back" onPress={navigation.goBack} />}
        <View style={tw`flex-1 gap-0.5`}>
          {Boolean(eyebrow) && (
            <AppText
              variant="eyebrow"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={tw`text-green-100`}
            >
              {eyebrow}
            </AppText>
          )}
          <AppText
            role="heading"
            variant={titleVariant}
            tone="white"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {title}
            {Boolean(accent) && (
              <AppText
                variant={titleVariant}
                maxFontSizeMultiplier={1.3}
                style={tw`text-green-400`}
              >{` ${accent}`}</AppText>
            )}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
