import { useIsOffline } from '../context/ConnectivityContext.js';
import { Button } from './Button.jsx';

/** A Button that starts `command`: busy while it runs, disabled offline. Pair it with CommandFeedback. */
export function CommandButton({ command, disabled = false, ...buttonProps }) {
  const isOffline = useIsOffline();
  return <Button isLoading={command.isPending} disabled={disabled || isOffline} {...buttonProps} />;
}
