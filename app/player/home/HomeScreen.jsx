import { IconButton } from '../../../components/IconButton.jsx';
import { Page } from '../../../components/Page.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { getFirstName } from '../../../functions/domain/text.js';

export function HomeScreen({ navigation }) {
  const { userId, arena, getPlayerName, queries } = useMember();
  return (
    <Page
      eyebrow={arena.name}
      title="Hello,"
      accent={getFirstName(getPlayerName(userId))}
      headerAction={
        <IconButton
          isOnHeader
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      queries={queries}
    />
  );
}
