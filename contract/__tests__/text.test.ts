import fc from 'fast-check';
import {
  bioSchema,
  displayNameSchema,
  emailSchema,
  foldSearchText,
  getTextLength,
  isolateText,
  messageTextSchema,
  normalizeText,
  pitchSchema,
  signInCodeSchema,
} from '../src';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function getIssueMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

describe('text schemas', () => {
  it('accepts a pitch of 140 family emoji and rejects one of 141', () => {
    expect(getTextLength(FAMILY_EMOJI.repeat(140))).toBe(140);
    expect(pitchSchema.parse(FAMILY_EMOJI.repeat(140))).toBe(FAMILY_EMOJI.repeat(140));
    expect(getIssueMessage(pitchSchema, FAMILY_EMOJI.repeat(141))).toBe('validation.pitchLength');
  });

  it('trims, composes accents and replaces line breaks in single-line text', () => {
    expect(pitchSchema.parse('  Cafe\u0301 con\r\nleche?\n')).toBe('Café con leche?');
  });

  it('retains line feeds and tabs in multiline text', () => {
    expect(messageTextSchema.parse('a\r\n\tb')).toBe('a\n\tb');
  });

  it.each(['\u200b\u200b\u200b', '\u3164\u3164', ' \u2800\u2800 '])('treats %j as empty', text => {
    expect(getIssueMessage(displayNameSchema, text)).toBe('validation.displayNameLength');
  });

  it.each(['Ava\u0000', 'Ava\ud83d', 'Ava\u001b[0m', `Ava${'\u0301'.repeat(60)}`])(
    'rejects the characters of %j',
    text => {
      expect(getIssueMessage(displayNameSchema, text)).toBe('validation.unsupportedCharacters');
    },
  );

  it('accepts a pitch exactly when the counter is within 10 to 140', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', maxLength: 160, size: 'max'}), text => {
        const length = getTextLength(text);
        expect(pitchSchema.safeParse(text).success).toBe(length >= 10 && length <= 140);
      }),
      {seed: 1},
    );
  });

  it('collapses blank lines, also those of spaces or invisible characters, to one', () => {
    expect(bioSchema.parse(`a${'\n'.repeat(150)}b\n \n\u200b\n\u2800\nc\nd`)).toBe(
      'a\n\nb\n\nc\nd',
    );
  });

  it.each(['👍🏽', '🇺🇾', '東', 'क्षि', 'ที่'])('accepts a message of 1,000 times %s', grapheme => {
    expect(messageTextSchema.safeParse(grapheme.repeat(1000)).success).toBe(true);
  });

  it('rejects text above its byte limit', () => {
    expect(getIssueMessage(messageTextSchema, `x${'\u20dd'.repeat(31)}`.repeat(128))).toBe(
      'validation.textTooLarge',
    );
    expect(getIssueMessage(displayNameSchema, `x${'\u20dd'.repeat(31)}`.repeat(30))).toBe(
      'validation.textTooLarge',
    );
  });

  it('normalises idempotently', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      {seed: 2},
    );
  });
});

it.each([
  ['Ava T', 'Ava T'],
  ['José 👨‍👩‍👧‍👦 東京', 'José 👨‍👩‍👧‍👦 東京'],
  ['נועה כהן', '\u200e\u2068נועה כהן\u2069'],
  ['علي', '\u200e\u2068علي\u2069'],
  ['Ava\u202eT', '\u200e\u2068AvaT\u2069'],
  ['\u2069\u2067Ava', '\u200e\u2068Ava\u2069'],
])('isolates %j as %j', (text, expectedText) => {
  expect(isolateText(text)).toBe(expectedText);
});

describe('sign-in schemas', () => {
  it('trims and lower-cases an email address', () => {
    expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
  });

  it.each(['123 456', '123-456', ' 123–456\n', '１２３４５６'])('parses the code %j', code => {
    expect(signInCodeSchema.parse(code)).toBe('123456');
  });
});

describe('foldSearchText', () => {
  it.each([
    ['  São   Paulo ', 'sao paulo'],
    ['MÜNCHEN', 'munchen'],
    ['Łódź', 'lodz'],
    ['İlker', 'ilker'],
    ['ИВАН', 'иван'],
    ['Gießen', 'giessen'],
    ['Joe’s', 'joes'],
    ['Saint-Étienne', 'saint etienne'],
    ['東京', '東京'],
    ['%_\\', '%_\\'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(foldSearchText(text)).toBe(expectedText);
  });
});
