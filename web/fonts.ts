import { faces } from 'virtual:fonts';

export function addFonts(): void {
  for (const { family, url, eager, ...descriptors } of faces) {
    const face = new FontFace(family, `url("${url}")`, descriptors);
    document.fonts.add(face);
    // The others are fetched only when a page shows one of their letters.
    if (eager) void face.load();
  }
}
