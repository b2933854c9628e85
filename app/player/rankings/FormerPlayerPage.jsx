import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { FORMER_PLAYER_NAME } from '../../../functions/domain/text.js';

export function FormerPlayerPage() {
  const navigation = useNavigation();
  return (
    <Page eyebrow="Player" title={FORMER_PLAYER_NAME}>
      <EmptyState
        icon="person-outline"
        title="No longer a member"
        message="Their matches stay in their opponents’ histories."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    </Page>
  );
}
