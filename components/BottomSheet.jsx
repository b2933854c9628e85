import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';

const SLIDE_DISTANCE = 80;
const PRESENT_DELAY_MS = 40;

/** Open while mounted. The backdrop, the close button and Android's back button call `onClose`. */
export function BottomSheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isPresented, setIsPresented] = useState(false);

  // iOS cannot present a modal while another is being dismissed, and one sheet often replaces another.
  // So the Modal has no animation of its own, and is presented after the previous one's dismissal.
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      setIsPresented(true);
      Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
    }, PRESENT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [translateY]);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-black/60`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[tw`flex-1`, { minHeight: insets.top + 24 }]}
        />
        <Animated.View style={[tw`bg-white rounded-t-3xl shrink`, { transform: [{ translateY }] }]}>
          <View style={tw`flex-row items-center pl-5 pr-2.5 pt-3 pb-1`}>
            <AppText role="heading" variant="heading" style={tw`flex-1 text-xl`}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[tw`px-5 pt-1 gap-3`, { paddingBottom: insets.bottom + 20 }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
