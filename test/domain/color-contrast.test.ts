import { computeContrast, raiseContrast, WHITE } from '@/domain/color-contrast';

it('keeps a color that already has enough contrast', () => {
  expect(raiseContrast('#331200', WHITE, 4.5)).toBe('#331200');
});

it('darkens a color only as far as the contrast needs', () => {
  const contrast = computeContrast(raiseContrast('#FFB25E', WHITE, 4.5), WHITE);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
  expect(contrast).toBeLessThan(5.5);
});
