/** Made by tools/fonts.mts. */
declare module 'virtual:fonts' {
  export const faces: (FontFaceDescriptors & { family: string; url: string; eager: boolean })[];
  /** The code point of each icon that the app names. */
  export const glyphs: Record<string, number>;
}
