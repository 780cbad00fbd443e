import {find} from 'linkifyjs';

export interface TextSegment {
  text: string;
  url: string | null;
}

// Quotation marks, non-ASCII brackets and sentence punctuation, and emoji.
const LINK_TERMINATOR_PATTERN =
  /(?![ -~])[\p{Pi}\p{Pf}\p{Ps}\p{Pe}\p{Po}\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
// Other schemes could start arbitrary apps.
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;
const EXPLICIT_ADDRESS_PATTERN = /^(https?:|www\.)/i;
// Many words are top-level domains, so a missing space after a full stop often forms a valid host.
const BARE_ADDRESS_PATTERN =
  /\.((com|org|net|edu|gov|info|io|app|dev)(\.[a-z]{2})?|co\.[a-z]{2})($|[:/?#])|\.[a-z]+\//;

function isIntendedLink({type, value, href}: ReturnType<typeof find>[number]): boolean {
  return (
    ALLOWED_SCHEME_PATTERN.test(href) &&
    (type === 'email' || EXPLICIT_ADDRESS_PATTERN.test(value) || BARE_ADDRESS_PATTERN.test(value))
  );
}

/** Splits `text` at its web and email addresses. The segments' texts concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const maskedText = text.replace(LINK_TERMINATOR_PATTERN, match => ' '.repeat(match.length));
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of find(maskedText, {defaultProtocol: 'https'}).filter(isIntendedLink)) {
    segments.push(
      {text: text.slice(offset, link.start), url: null},
      {text: link.value, url: link.href},
    );
    offset = link.end;
  }
  return [...segments, {text: text.slice(offset), url: null}].filter(segment => segment.text);
}
