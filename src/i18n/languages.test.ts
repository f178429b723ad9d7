import {chooseLanguage, resolveLocale} from './languages';

it('chooses the first supported language of the phone', () => {
  expect(chooseLanguage(['nl-BE', 'fr-BE', 'en-US'])).toBe('fr');
});

it('chooses English when the phone has no supported language', () => {
  expect(chooseLanguage(['nl-BE'])).toBe('en');
});

it('takes the region from the tag that has the same language', () => {
  expect(resolveLocale('fr', ['de-DE', 'fr-CH'])).toBe('fr-CH');
});

it('ignores the region of another language', () => {
  expect(resolveLocale('it', ['de-CH'])).toBe('it');
});
