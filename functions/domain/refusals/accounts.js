import { formatCount } from '../text.js';
import { formatDuration } from '../timeLabels.js';

export const accountsRefusals = {
  'code-wrong': ({ remainingTryCount }) =>
    `That code isn’t right. You have ${formatCount(remainingTryCount, 'try', 'tries')} left.`,
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-locked': 'Too many wrong tries. Ask for a new code.',
  'code-not-sent': 'We couldn’t send the e-mail. Check the address and try again.',
  'address-rate-limited': ({ retryAfterMs }) =>
    `We’ve sent several codes to this address. You can ask again in ${formatDuration(retryAfterMs)}.`,
  'network-rate-limited': 'Too many sign-ins from this network. Try again later, or use mobile data.',
  'account-disabled': 'This account has been suspended.',
  'account-deleted': 'This account has been deleted. Sign out to start a new one.',
  'provider-unavailable': 'That way to sign in isn’t available. Use an e-mail code instead.',
  'provider-email-unverified': 'That account can’t confirm your address. Use an e-mail code instead.',
  'provider-sign-in-failed': 'That sign-in didn’t finish. Try again, or use an e-mail code.',
};
