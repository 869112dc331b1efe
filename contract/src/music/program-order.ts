/** The program with one piece at another place. The others keep their order. */
export function withPieceAt<Item extends { id: string }>(
  program: readonly Item[],
  pieceId: string,
  order: number,
): Item[] {
  const others = program.filter(({ id }) => id !== pieceId);
  const moved = program.filter(({ id }) => id === pieceId);
  return [...others.slice(0, order), ...moved, ...others.slice(order)];
}
