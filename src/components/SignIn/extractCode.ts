import {LIMITS, normalizeSignInCode} from '@nowish/contract';

const {length: CODE_LENGTH} = LIMITS.signInCode;
const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

/** Returns the code field's next value. A pasted code replaces `previousCode`, also inside a sentence. */
export function extractCode(text: string, previousCode: string): string {
  const normalizedText = normalizeSignInCode(text);
  const isPasted = normalizedText.length > previousCode.length + 1;
  const pastedCode = isPasted ? COMPLETE_CODE_PATTERN.exec(normalizedText)?.[0] : undefined;
  return pastedCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
