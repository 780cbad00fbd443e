import {find} from 'linkifyjs';

export interface MessageLink {
  /** The link as the sender wrote it. */
  value: string;
  href: string;
  start: number;
  end: number;
}

/** Finds web and email addresses. Other schemes could start arbitrary apps, so they stay plain text. */
export function findMessageLinks(text: string): MessageLink[] {
  return find(text, {defaultProtocol: 'https'}).filter(({href}) => /^(https?|mailto):/i.test(href));
}
