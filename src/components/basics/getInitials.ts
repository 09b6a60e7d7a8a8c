/** The first letters of the first and last words of `name`, ignoring punctuation. */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)]
    .join('')
    .toUpperCase();
}
