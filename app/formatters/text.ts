export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** The first letters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
