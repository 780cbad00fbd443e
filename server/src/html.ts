import escapeHtml from 'escape-html';

/** Markup that is inserted unchanged. Outside `html`, construct it only from constants. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | boolean | null | undefined | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'boolean' ? '' : escapeHtml(String(value ?? ''));
}

/**
 * Escapes every value that is not `Html`, and omits booleans, null, undefined and the template's
 * indentation. An attribute that holds a value must be quoted.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals
      .map((literal, index) => literal.replace(/\n\s+/g, '\n') + toMarkup(values[index]))
      .join(''),
  );
}
