/** Letters of European names that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', '’': "'" };

/** Removes case and accents, so that `munoz` matches `Muñoz`. */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '');
  return [...unaccentedText].map((letter) => BASE_LETTERS[letter] ?? letter).join('');
}
