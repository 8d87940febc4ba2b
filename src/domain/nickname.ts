export const MAX_NICKNAME_LENGTH = 24;

/** Zero-width spaces and bidirectional controls. Joiners stay, because emoji sequences need them. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** Joiners and variation selectors have no glyph without a character to modify. */
const BLANK_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Returns `text` as one trimmed line in NFC, so that names which look equal are equal. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(WHITESPACE_AND_CONTROLS, " ")
    .replace(BLANK_TEXT, "")
    .trim()
    .normalize("NFC");
}

export interface ParsedNickname {
  /** Null clears the nickname. */
  nickname: string | null;
  codePointCount: number;
  isValid: boolean;
}

export function parseNickname(input: string): ParsedNickname {
  const text = normalizeName(input);
  const codePointCount = [...text].length;
  return { nickname: text || null, codePointCount, isValid: codePointCount <= MAX_NICKNAME_LENGTH };
}
