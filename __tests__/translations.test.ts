import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_STATUSES, LANGUAGES, LIMITS, notificationSchema, pitchSchema} from '@nowish/contract';
import {createI18n} from '../src/i18n';
import {findKeyReferences, WILDCARD} from './support/findKeyReferences';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** A notification's variant is an i18next context, and one category is named `other`. */
const VARIANT_SUFFIX = /(?<=^notifications\.\w+\.(?:title|body))_(\w+)$/;

function flattenObject(value: unknown, keyPath: string[] = []): [string, string][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => flattenObject(child, [...keyPath, key]))
    : [[keyPath.join('.'), String(value)]];
}

function loadPackage(name: string, sourcePath: string, translationsPath: string) {
  const sourceDirectory = path.join(ROOT_DIRECTORY, sourcePath);
  function readTexts(language: string) {
    const filePath = path.join(sourceDirectory, translationsPath, `${language}.json`);
    return new Map(flattenObject(JSON.parse(readFileSync(filePath, 'utf8'))));
  }
  // The code names a plural without its suffix, and a legal document as a whole.
  const keys = [...readTexts('en').keys()].map(key =>
    key.replace(PLURAL_SUFFIX, '').replace(/\.sections\..*/, ''),
  );
  return {name, readTexts, keys, ...findKeyReferences(sourceDirectory)};
}

/** Returns the text that each wildcard of `pattern` matches in `key`, or undefined for no match. */
function matchKey(pattern: string, key: string) {
  const source = pattern.replaceAll('.', '\\.').replaceAll(WILDCARD, '(\\w+)');
  return new RegExp(`^${source}$`).exec(key)?.slice(1);
}

function listPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}|<.*?>/g) ?? []).sort();
}

const contract = loadPackage('contract', 'contract/src', 'translations');
const app = loadPackage('app', 'src', 'i18n/translations');
const server = loadPackage('server', 'server/src', 'i18n/translations');

describe.each([contract, app, server])('$name', currentPackage => {
  const {readTexts, keys, keyArguments} = currentPackage;
  const englishTexts = readTexts('en');

  it('defines every key that its code translates', () => {
    const definedKeys = [...keys, ...contract.keys];

    const missingKeys = keyArguments.filter(
      pattern => !definedKeys.includes(pattern) && !definedKeys.some(key => matchKey(pattern, key)),
    );

    expect(missingKeys).toEqual([]);
  });

  it('has no unused key', () => {
    const consumers = currentPackage === contract ? [app, server] : [currentPackage];
    const literals = new Set([contract, ...consumers].flatMap(consumer => consumer.literals));
    const patterns = [...literals].filter(literal => /^\w+\.[\w.]*\*[\w.*]*$/.test(literal));
    // A template uses a key only if the values that complete it also occur in the code.
    const isUsed = (key: string) =>
      literals.has(key) ||
      (literals.has(VARIANT_SUFFIX.exec(key)?.[1]) && isUsed(key.replace(VARIANT_SUFFIX, ''))) ||
      patterns.some(pattern => matchKey(pattern, key)?.every(value => literals.has(value)));

    expect(keys.filter(key => !isUsed(key))).toEqual([]);
  });

  it('interpolates only limits that exist', () => {
    const limitPlaceholders = flattenObject({limits: LIMITS}).map(([key]) => `{{${key}}}`);

    const unknownPlaceholders = listPlaceholders([...englishTexts.values()].join('\n')).filter(
      placeholder => placeholder.startsWith('{{limits') && !limitPlaceholders.includes(placeholder),
    );

    expect(unknownPlaceholders).toEqual([]);
  });

  it.each(LANGUAGES)(
    'has a text in %s for each key and plural category, and no other',
    language => {
      const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
      const isPlural = (key: string) =>
        PLURAL_SUFFIX.test(key) &&
        (!VARIANT_SUFFIX.test(key) || englishTexts.has(key.replace(PLURAL_SUFFIX, '_one')));
      const expectedKeys = [...englishTexts.keys()].flatMap(key =>
        isPlural(key)
          ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
          : key,
      );
      const texts = readTexts(language);

      expect({
        missingKeys: expectedKeys.filter(key => !texts.get(key)?.trim()),
        unexpectedKeys: [...texts.keys()].filter(key => !expectedKeys.includes(key)),
      }).toEqual({missingKeys: [], unexpectedKeys: []});
    },
  );

  it.each(LANGUAGES.filter(language => language !== 'en'))(
    'has the same placeholders and tags in %s as in English',
    language => {
      for (const [key, text] of readTexts(language)) {
        const englishText =
          englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
        expect({[key]: listPlaceholders(text)}).toEqual({[key]: listPlaceholders(englishText)});
      }
    },
  );
});

it('has a message for each error code', () => {
  expect(contract.keys).toEqual(
    expect.arrayContaining(Object.keys(ERROR_STATUSES).map(code => `errors.${code}`)),
  );
});

it.each(notificationSchema.shape.type.options)('has a title and a body for %s', type => {
  expect(server.keys.map(key => key.replace(VARIANT_SUFFIX, ''))).toEqual(
    expect.arrayContaining([`notifications.${type}.title`, `notifications.${type}.body`]),
  );
});

it.each(LANGUAGES)('suggests only valid pitches in %s', language => {
  const pitches = [...app.readTexts(language)]
    .filter(([key]) => key.startsWith('pitchSuggestions.'))
    .map(([, text]) => text);

  expect(pitches).not.toHaveLength(0);
  expect(pitches.filter(pitch => !pitchSchema.safeParse(pitch).success)).toEqual([]);
});

it.each([
  ['en', ['1 plan', '2 plans', '1000000 plans']],
  ['es', ['1 plan', '2 planes', '1000000 de planes']],
  ['pt', ['1 plano', '2 planos', '1000000 de planos']],
] as const)('selects the plural forms of %s', (language, expectedTexts) => {
  const {t} = createI18n(language);

  expect([1, 2, 1_000_000].map(count => t('explore.planCount', {count}))).toEqual(expectedTexts);
});
