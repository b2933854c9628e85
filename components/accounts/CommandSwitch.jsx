import { useEffect } from 'react';
import { useIsOffline } from '../../context/ConnectivityContext.js';
import { CommandFeedback } from '../CommandFeedback.jsx';
import { SwitchRow } from '../forms/SwitchRow.jsx';

/** A switch that sends its new position to `command`, and shows that position until `value` confirms it. */
export function CommandSwitch({ command, value, ...switchProps }) {
  const isOffline = useIsOffline();
  const { isPending, isSuccess, variables: requestedValue, reset } = command;
  const isConfirmed = isSuccess && requestedValue === value;

  useEffect(() => {
    if (isConfirmed) reset();
  }, [isConfirmed, reset]);

  return (
    <>
      <SwitchRow
        {...switchProps}
        value={isPending || isSuccess ? requestedValue : value}
        disabled={isOffline}
        onChange={(nextValue) => command.mutate(nextValue)}
      />
      {command.isError && <CommandFeedback commands={[command]} />}
    </>
  );
}
