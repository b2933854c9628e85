import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';
import { useMember } from '../../../context/AccountContext.js';

/** The button for an `action` from `getChallengeAction`. */
export function ChallengeActionButton({ action, isCompact }) {
  const navigation = useNavigation();
  const { getPlayerName } = useMember();
  return (
    <Button
      isCompact={isCompact}
      variant={action.variant}
      label={action.label}
      aria-label={`${action.label}: ${getPlayerName(action.opponentId)}`}
      onPress={() => navigation.navigate(action.route, action.params)}
    />
  );
}
