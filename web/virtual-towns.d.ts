/** Made by tools/basemap.mts. */
declare module 'virtual:towns' {
  /** The largest first. Coordinates are in hundredths of a degree. */
  const towns: { names: string[]; lats: number[]; lngs: number[] };
  export default towns;
}
