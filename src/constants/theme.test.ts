import { THEMES } from './theme';

const TONES = ['neutral', 'primary', 'success', 'info', 'warning', 'danger', 'violet', 'bronze', 'silver', 'gold'];
const TEXT_AND_BACKGROUND_PAIRS = [
  ...['text', 'textSecondary', 'textTertiary', 'primary', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted', 'primaryContainer'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['primary', 'segmentThumb'],
  ['onHeroSecondary', 'heroStart'],
  ['tabInactive', 'tabBar'],
  ['onBadge', 'badge'],
  ['onAccent', 'accent'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(Object.values(THEMES))('gives text a contrast of 4.5 in the $scheme theme', ({ colors }) => {
  const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
