// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o', ı: 'i', '&': ' and ' };
const JOINING_WORDS = ['and', 'of', 'the'];

/** In lower case, and without accents, invisible characters or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff.'`‘’ʻʼ]/g, '')
      .replace(/[łđøı&]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .match(/[^\s\u2010-\u2015\u2212,;:!?/_()"“”-]+/g) ?? []
  );
}

/** A word that people leave out of a name, or add to it. */
export function isJoiningWord(word: string): boolean {
  return JOINING_WORDS.includes(word);
}

/** The words with no spaces, with and without each joining word: `isleofman` and `isleman`. */
export function unspacedForms(words: readonly string[]): string[] {
  let forms = [''];
  for (const word of words) {
    const longer = forms.map((form) => form + word);
    forms = isJoiningWord(word) ? [...longer, ...forms] : longer;
  }
  return forms;
}
