import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useToast } from '../../context/ToastContext.js';
import { IconButton } from '../IconButton.jsx';
import { ListRow } from '../ListRow.jsx';

export function PhoneRow({ name, phone }) {
  const showToast = useToast();
  const openPhoneApp = (scheme) =>
    openURL(`${scheme}:${phone}`).catch(() => showToast('This device has no app for that.'));
  return (
    <ListRow
      title={phone}
      subtitle={`${name}’s phone`}
      action={
        <View style={tw`flex-row`}>
          <IconButton icon="chatbubble-outline" label={`Text ${name}`} onPress={() => openPhoneApp('sms')} />
          <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => openPhoneApp('tel')} />
        </View>
      }
    />
  );
}
