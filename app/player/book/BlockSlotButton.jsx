import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.jsx';
import { useMember } from '../../../context/AccountContext.js';

/** Opens the block form for `slot`. Renders nothing for a player. */
export function BlockSlotButton({ slot, onLeave }) {
  const navigation = useNavigation();
  const { isOrganizer } = useMember();

  function openBlockForm() {
    onLeave();
    navigation.navigate('BlockForm', { courtId: slot.courtId, start: String(slot.start) });
  }

  return isOrganizer ? (
    <Button
      isCompact
      variant="text"
      icon="close-circle-outline"
      label="Block this slot"
      onPress={openBlockForm}
    />
  ) : null;
}
