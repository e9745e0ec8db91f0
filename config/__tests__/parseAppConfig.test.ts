import { parseAppConfig } from '../parseAppConfig';

test('an unset or empty variable gives null', () => {
  expect(parseAppConfig({ EXPO_PUBLIC_FORMS_URL: '' })).toEqual({
    feedbackUrl: null,
    formsUrl: null,
    communityUrl: null,
  });
});

test.each(['https://example.org/forms', 'https://example.org/forms/'])(
  'formsUrl from %s ends with one slash',
  (url) => {
    expect(parseAppConfig({ EXPO_PUBLIC_FORMS_URL: url }).formsUrl).toBe('https://example.org/forms/');
  },
);

test.each(['http://example.org/feedback', 'example.org'])('%s throws with the variable name', (url) => {
  expect(() => parseAppConfig({ EXPO_PUBLIC_FEEDBACK_URL: url })).toThrow(
    `EXPO_PUBLIC_FEEDBACK_URL is "${url}", expected an https URL`,
  );
});
