import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton.jsx';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      isOnHeader
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
