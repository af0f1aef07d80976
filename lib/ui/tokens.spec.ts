import { describe, expect, it } from 'vitest';
import { PALETTES, TYPE_SCALE } from './tokens';

/** WCAG 2 relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const SKIES = ['sunSky', 'cloudSky', 'stormSky'];
const GROUNDS = ['page', 'card', 'sunken', 'accentWash', 'goodWash', 'warnWash', 'alertWash', ...SKIES];

const TEXT = {
  ink: GROUNDS,
  inkMuted: GROUNDS,
  accentInk: ['page', 'card', 'accentWash', ...SKIES],
  alertInk: ['card', 'alertWash', ...SKIES],
  goodInk: ['goodWash'],
  warnInk: ['warnWash'],
  onAccent: ['accent'],
  onFlash: ['flash'],
  flashAction: ['flash'],
};

const SHAPES = {
  accent: ['page', 'card', 'sunken'],
  outline: ['page', 'card'],
  barInRange: ['card'],
  lowLine: ['card', 'bandOuter'],
  highLine: ['card', 'bandOuter', 'bandInner'],
  weekendBar: ['card'],
  sun: ['card', 'sunSky'],
  cloud: ['card', 'cloudSky'],
  storm: ['card', 'stormSky'],
  markOnDark: ['low', 'veryHigh'],
  ink: ['noData', 'bandInner', 'bandOuter'],
};

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const below = (least, pairs) =>
    Object.entries(pairs).flatMap(([front, backs]) =>
      backs
        .filter((back) => contrast(palette[front], palette[back]) < least)
        .map((back) => `${front} on ${back}`),
    );

  it('gives text a contrast of 4.5', () => expect(below(4.5, TEXT)).toEqual([]));
  it('gives icons, controls and marks a contrast of 3', () => expect(below(3, SHAPES)).toEqual([]));
});

it('measures black on white as 21', () => expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21));

it('sets no text under 14 points', () => {
  expect(Math.min(...Object.values(TYPE_SCALE).map(([size]) => size))).toBe(14);
});
