import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '../colors';

const SURFACE_NAMES = ['screen', 'panel', 'inset'];
const TINT_NAMES = [
  'accentBackground',
  'greenBackground',
  'amberBackground',
  'redBackground',
  'proBackground',
];

function listPairs(foregroundNames, backgroundNames) {
  return foregroundNames.flatMap(foregroundName =>
    backgroundNames.map(backgroundName => [foregroundName, backgroundName]),
  );
}

const TEXT_COLOR_PAIRS = [
  ...listPairs(['text', 'textSecondary'], [...SURFACE_NAMES, ...TINT_NAMES]),
  ...listPairs(['accent', 'green', 'amber', 'red', 'pro'], SURFACE_NAMES),
  ...listPairs(['placeholder'], ['panel', 'inset']),
];

/** The relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures #777777 on white as 4.48:1', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_COLOR_PAIRS)(
    'gives %s on %s a contrast of at least 4.5:1',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(TONE_COLORS))(
    'gives the %s tone a contrast of at least 4.5:1',
    (_toneName, { foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
