import { palettes } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const surfaces = ['page', 'card', 'fill'];
const groundsOf = {
  text: [...surfaces, 'accentTint', 'betterTint'],
  muted: [...surfaces, 'border', 'accentTint', 'betterTint'],
  accent: [...surfaces, 'accentTint'],
  better: [...surfaces, 'betterTint'],
  warning: [...surfaces, 'warningTint', 'betterTint'],
  info: [...surfaces, 'infoTint'],
  inverse: ['text'],
  onAction: ['action', 'done'],
  onRecord: ['record'],
  record: ['hero'],
  onHero: ['hero'],
  onHeroMuted: ['hero'],
  onHeroAccent: ['hero'],
  onHeroBetter: ['hero'],
};

test('the measure of contrast gives the known values', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(Object.entries(groundsOf))('%s text keeps 4.5:1 on its grounds', (ink, grounds) => {
    expect(grounds.filter((ground) => !(contrast(colors[ink], colors[ground]) >= 4.5))).toEqual([]);
  });

  test.each(surfaces)('the outline of a control keeps 3:1 on %s', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
