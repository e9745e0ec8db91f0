import { feedbackSchema } from '@/services/feedback/feedbackSchema';
import { createFeedbackPayload } from '@/test/support/createFeedbackPayload';

function isValid(overrides) {
  return feedbackSchema.safeParse(createFeedbackPayload(overrides)).success;
}

describe('feedbackSchema', () => {
  it.each([
    [9, false],
    [10, true],
    [2000, true],
    [2001, false],
  ])('judges a message of %i characters as valid: %p', (length, expected) => {
    expect(isValid({ message: 'ş'.repeat(length) })).toBe(expected);
  });

  it('does not count surrounding whitespace', () => {
    expect(isValid({ message: '     short \n\n ' })).toBe(false);
  });

  it.each(['bug', 'idea', 'other', null, undefined])('accepts category %p', (category) => {
    expect(isValid({ category })).toBe(true);
  });

  it('refuses an id that is not a UUID', () => {
    expect(isValid({ id: 'a/b/c' })).toBe(false);
  });

  it('refuses an unknown field', () => {
    expect(isValid({ deviceId: 'phone' })).toBe(false);
  });
});
