import { domainToASCII } from 'node:url';
import { emailSchema } from '../../domain/signIn.js';

function encodeDomain(email) {
  const [localPart, domain] = email.split('@');
  return `${localPart}@${domainToASCII(domain)}`;
}

/**
 * An address with its domain in punycode, so that both spellings are one account. It is validated again,
 * because `domainToASCII` returns '' for an invalid domain.
 */
export const asciiEmailSchema = emailSchema.transform(encodeDomain).pipe(emailSchema);
