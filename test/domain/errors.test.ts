import { getUserMessage, UserFacingError } from '@/domain/errors';

it.each([
  [new UserFacingError('count=3', 'Too many.'), 'Too many.'],
  [new Error('count=3'), 'Something went wrong. Please try again.'],
])('never shows the developer message of %s', (error, expectedMessage) => {
  expect(getUserMessage(error)).toBe(expectedMessage);
});
