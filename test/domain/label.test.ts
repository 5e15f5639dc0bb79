import { limitLabel } from '@/domain/label';

describe('limitLabel', () => {
  it('cuts a pasted text to 40 characters', () => {
    expect(limitLabel('a'.repeat(50), '')).toBe('a'.repeat(40));
  });

  it.each(['😴', '👍🏽', '👨‍👩‍👧', '🇩🇪', '☀️', 'e\u0301'])('drops %s whole at the limit', (grapheme) => {
    const previousLabel = 'a'.repeat(41 - grapheme.length);
    expect(limitLabel(previousLabel + grapheme, previousLabel)).toBe(previousLabel);
  });

  it('keeps the end of a full label when text is typed in its middle', () => {
    const previousLabel = `${'a'.repeat(37)}end`;
    expect(limitLabel(`${'a'.repeat(37)}Xend`, previousLabel)).toBe(previousLabel);
  });
});
