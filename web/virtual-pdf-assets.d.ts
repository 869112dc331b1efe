declare module 'virtual:pdf-assets' {
  /** The address of the folder that holds pdf.js's decoders, fonts and character maps. */
  const folder: string;
  export default folder;
}
