import type { Palette } from './palettes.ts';

const ON_DARK = [
  '#7fb7e6',
  '#d9b38c',
  '#6fc7b6',
  '#c9a0e8',
  '#d6d07a',
  '#ee9fb8',
  '#9aa8f2',
  '#a9cf8a',
  '#f0a878',
  '#b8c2c4',
];
const ON_LIGHT = [
  '#1f5f99',
  '#7d5327',
  '#14695a',
  '#6f3d9c',
  '#64600f',
  '#9c2f58',
  '#3c4cb0',
  '#42691c',
  '#9a450d',
  '#4b5759',
];

/** Tells the sections of a seating plan apart. `ground` is readable on each. */
export function blockColour(palette: Palette, order: number): string {
  const colours = palette.isDark ? ON_DARK : ON_LIGHT;
  return colours[order % colours.length] ?? palette.muted;
}
