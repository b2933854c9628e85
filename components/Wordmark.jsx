import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';

export function Wordmark({ variant = 'heading' }) {
  return (
    <AppText variant={variant} weight="extrabold" tone="white">
      Up
      <AppText variant={variant} weight="extrabold" style={tw`text-green-400`}>
        court
      </AppText>
    </AppText>
  );
}
