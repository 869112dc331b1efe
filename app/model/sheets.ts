import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { Folder, Part, PieceDetail } from '@ripieno/contract/music/parts';

/** One file of a piece, with all who play from it. */
export interface Sheet {
  /** Stands for the others: they share its file. */
  part: Part;
  /** Empty where each role knows it by the role's own name. */
  label: string;
  /** The roles that it was filed under. None for a score. */
  roleIds: string[];
  loans: Part[];
}

export function sheetsOf(parts: readonly Part[]): Sheet[] {
  const sheets = new Map<string, Sheet>();
  const loansLast = [...parts].sort((a, b) => Number(a.isBorrowed) - Number(b.isBorrowed));
  for (const part of loansLast) {
    const sheet = sheets.get(part.fileKey) ?? { part, label: part.label, roleIds: [], loans: [] };
    if (!part.isBorrowed && part.label !== sheet.label) sheet.label = '';
    if (part.isBorrowed) sheet.loans.push(part);
    else if (part.roleId) sheet.roleIds.push(part.roleId);
    sheets.set(part.fileKey, sheet);
  }
  return [...sheets.values()];
}

/** The parts that a role could borrow: its own section's first, and among those the nearest. */
export function lendersFor(
  roleId: string,
  parts: readonly Part[],
  sections: readonly Section[],
): Part[] {
  const places = sections.flatMap(section => section.roles.map(({ id }) => ({ id, section })));
  const home = places.findIndex(({ id }) => id === roleId);
  const distanceTo = (otherId: string): number => {
    const at = places.findIndex(({ id }) => id === otherId);
    return (
      Math.abs(at - home) + (places[at]?.section === places[home]?.section ? 0 : places.length)
    );
  };
  const held = parts.filter(part => part.roleId === roleId).map(({ fileKey }) => fileKey);
  return sheetsOf(parts)
    .filter(({ part, roleIds }) => roleIds.length > 0 && !held.includes(part.fileKey))
    .map(({ part, roleIds }) => ({ part, distance: Math.min(...roleIds.map(distanceTo)) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ part }) => part);
}

export interface OpenPart {
  piece: PieceDetail;
  part: Part;
}

/**
 * What a player turns to before or after this piece, passing over pieces in which they are silent.
 * Someone who reads "Euphonium (treble clef)" gets that part again where there is one.
 */
export function neighbourIn(folder: Folder, open: OpenPart, step: 1 | -1): OpenPart | undefined {
  const playable = folder.pieces.filter(({ parts }) => parts.length > 0);
  const at = playable.findIndex(({ id }) => id === open.piece.id);
  const piece = at < 0 ? undefined : playable[at + step];
  const part = piece?.parts.find(({ label }) => label === open.part.label) ?? piece?.parts[0];
  return piece && part && { piece, part };
}
