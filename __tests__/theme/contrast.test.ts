import {
  AVATAR_COLORS,
  DARK_COLORS,
  getToneBackground,
  LIGHT_COLORS,
  TONE_FOREGROUNDS,
} from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function getLuminance(color, surface = color) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const linearChannels = [red, green, blue]
    .map((channel, index) => alpha * channel + (1 - alpha) * parseChannels(surface)[index])
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearChannels[0] + 0.7152 * linearChannels[1] + 0.0722 * linearChannels[2];
}

function getContrast(foreground, background, surface?) {
  const luminances = [getLuminance(foreground), getLuminance(background, surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(['text', 'secondary', 'placeholder', 'accentText', 'error', 'success', 'warning'])(
    'gives %s a contrast of 4.5 on every surface',
    name => {
      for (const surface of [colors.background, colors.card, colors.input])
        expect(getContrast(colors[name], surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each([
    ['onAccent', 'accent'],
    ['onError', 'error'],
    ['white', 'badge'],
    ['onInverse', 'inverse'],
    ['accent', 'inverse'],
  ])('gives %s a contrast of 4.5 on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(TONE_FOREGROUNDS))(
    'gives the %s tone a contrast of 4.5',
    (tone, foreground) => {
      for (const surface of [colors.background, colors.card])
        expect(
          getContrast(colors[foreground], getToneBackground(colors, tone), surface),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(AVATAR_COLORS)('gives white initials a contrast of 4.5 on %s', color => {
  expect(getContrast(LIGHT_COLORS.white, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
