import { DARK, LIGHT } from './palettes.ts';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', DARK],
  ['light', LIGHT],
])('the %s palette', (_name, palette) => {
  it.each(['ink', 'muted', 'accent', 'yes', 'late', 'no', 'danger'])('keeps %s readable', tone => {
    expect(contrast(palette[tone], palette.ground)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette[tone], palette.panel)).toBeGreaterThanOrEqual(4.5);
  });
});
