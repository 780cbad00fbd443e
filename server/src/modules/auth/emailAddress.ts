import {domainToASCII} from 'node:url';
import {LIMITS} from '@nowish/contract';
import {createFieldError} from '../../errors';

/** Writes the domain in Punycode, the form in which every address is stored and mailed. */
export function toAsciiEmail(email: string): string {
  const [localPart, domain = ''] = email.split('@');
  const asciiDomain = domainToASCII(domain);
  const asciiEmail = `${localPart}@${asciiDomain}`;
  if (!asciiDomain || asciiEmail.length > LIMITS.emailMaxLength)
    throw createFieldError('email', 'validation.email');
  return asciiEmail;
}

/** Returns the same address for all that reach one inbox: subaddresses, and Gmail's optional dots. */
export function getMailbox(email: string): string {
  return email
    .replace(/\+[^@]*/, '')
    .replace(/@googlemail\.com$/, '@gmail.com')
    .replace(/\.(?=.*@gmail\.com$)/g, '');
}
