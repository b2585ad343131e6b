/** Up to two letters. Lower-case words such as "du" count only when no word is capitalized. */
export function getInitials(name: string): string {
  const initials =
    name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu)?.map(([initial]) => initial) ?? [];
  const capitals = initials.filter((initial) => initial === initial?.toUpperCase());
  return (capitals.length > 0 ? capitals : initials).slice(0, 2).join('').toUpperCase();
}
