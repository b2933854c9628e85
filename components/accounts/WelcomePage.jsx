import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Wordmark } from '../Wordmark.jsx';
import { CourtIllustration } from './CourtIllustration.jsx';

const HEADLINE_PROPS = { variant: 'figure', tone: 'white', maxFontSizeMultiplier: 1.3 };

/** The frame of the sign-in screen. Its tall header scrolls away, to leave room for the keyboard. */
export function WelcomePage({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-gray-50`}>
      <View style={[tw`bg-green-900`, { height: top }]} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow`}>
        <View style={tw`grow bg-green-900 pt-6 justify-between`}>
          <View style={tw`px-5 gap-2`}>
            <Wordmark variant="title" />
            <AppText role="heading" {...HEADLINE_PROPS} style={tw`mt-3`}>
              {'Play your way\n'}
              <AppText {...HEADLINE_PROPS} style={tw`text-green-400`}>
                up the ladder.
              </AppText>
            </AppText>
            <AppText variant="reading" style={tw`text-green-100`}>
              Challenge the player above you, book a court and post the result.
            </AppText>
          </View>
          <CourtIllustration />
        </View>
        <View style={[tw`-mt-6 px-5 pt-6 gap-3 bg-gray-50 rounded-t-3xl`, { paddingBottom: bottom + 20 }]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
