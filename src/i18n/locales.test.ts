import { chooseLanguage } from './createI18n';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

/** Returns `key: {{variable}} {{variable}}` for every text of a catalogue. */
function listTextShapes(catalogue: object, prefix = ''): string[] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key}: ${(value.match(/{{\w+}}/g) ?? []).sort().join(' ')}`
      : listTextShapes(value, `${prefix}${key}.`),
  );
}

test.each([
  ['Spanish', es],
  ['German', de],
])('%s has the keys and variables of English', (_name, catalogue) => {
  expect(listTextShapes(catalogue).sort()).toEqual(listTextShapes(en).sort());
});

test('the first supported system language is chosen', () => {
  expect(chooseLanguage(['fr', 'de', 'en'])).toBe('de');
});
