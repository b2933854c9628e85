import { FONT_FAMILIES } from './fonts.js';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  [FONT_FAMILIES.extrabold]: require('../assets/fonts/Inter-ExtraBold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
