import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { useErrorAnnouncement } from '../useErrorAnnouncement.js';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }) {
  useErrorAnnouncement(error);
  return (
    <View style={[tw`gap-1.5`, style]}>
      {Boolean(label) && <AppText weight="semibold">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="error">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}
