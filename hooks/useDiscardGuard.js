import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts leaving a screen while `isDirty`. Render `<DiscardSheet guard={guard} />`,
 * and call `guard.disable()` before navigating after a successful save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard: () => navigation.dispatch(pendingAction),
    cancelDiscard: () => setPendingAction(null),
    disable() {
      isDisabledRef.current = true;
    },
  };
}
