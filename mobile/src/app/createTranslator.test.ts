import { createTranslator } from './createTranslator';

/**
 * Replaces each text with the sorted names of its placeholders. It omits `count`, and `terms`, a
 * regency's own words that only Indonesian texts use.
 */
function listPlaceholders(strings) {
  if (typeof strings === 'string') {
    return [...new Set(strings.match(/\{\{(?!count\b|terms\b)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('every Indonesian text has the placeholders of its English text', () => {
  const translator = createTranslator('en', jest.fn());

  expect(listPlaceholders(translator.getDataByLanguage('id'))).toEqual(
    listPlaceholders(translator.getDataByLanguage('en')),
  );
});

test('reports a missing translation', () => {
  const reportError = jest.fn();

  createTranslator('id', reportError).t('auth:unknown');

  expect(reportError).toHaveBeenCalledWith(new Error('Missing translation for key "auth:unknown"'));
});
