/** Keeps the first `maxLength` code points of `text`, and appends an ellipsis if it had more. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}
