import { CATEGORIES } from '../../rules/gear/catalogue';
import { THEMES } from './theme';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = {
  text: [
    'page',
    'card',
    'well',
    'accentSoft',
    'dangerSoft',
    'successSoft',
    'warningSoft',
  ],
  muted: ['page', 'card', 'well', 'accentSoft'],
  accent: ['page', 'card', 'accentSoft'],
  danger: ['page', 'card', 'dangerSoft'],
  success: ['page', 'card', 'successSoft'],
  warning: ['page', 'card', 'warningSoft'],
  onFill: [
    'header',
    'primary',
    'sell',
    'wanted',
    'post',
    'alert',
    'positive',
    'neutral',
  ],
};

describe.each(Object.keys(THEMES))('the %s theme', name => {
  const { colors, gearColors } = THEMES[name];

  test('keeps text at a contrast of 4.5', () => {
    const faint = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
      grounds
        .filter(ground => contrast(colors[ink], colors[ground]) < 4.5)
        .map(ground => `${ink} on ${ground}`),
    );
    expect(faint).toEqual([]);
  });

  test.each(CATEGORIES)('has a clear colour for the %s icon', category => {
    expect(contrast(gearColors[category], colors.card)).toBeGreaterThan(3);
  });
});
