import { parseNickname } from "../nickname";

test.each([
  ["the space that autocomplete appends", "Shop unit ", "Shop unit"],
  ["leading and repeated spaces", "  Shop   unit", "Shop unit"],
  ["a pasted tab and line break", "Shop\tunit\r\n", "Shop unit"],
  ["no-break spaces", "\u00A0Pompe\u202F2\u00A0", "Pompe 2"],
  ["an ideographic space", "倉庫\u3000", "倉庫"],
  ["a combining accent", "Ge\u0301ne\u0301rateur", "G\u00E9n\u00E9rateur"],
  ["pasted bidirectional controls", "\u202AShop\u202C\u200B", "Shop"],
  ["a control character", "Shop\u0000", "Shop"],
  ["punctuation", "Ada’s “shop” #2 <b>", "Ada’s “shop” #2 <b>"],
  ["an emoji with a joiner", "👩\u200D🔧", "👩\u200D🔧"],
  ["a Persian non-joiner", "می\u200Cخانه", "می\u200Cخانه"],
  ["a single zero", "0", "0"],
])("accepts a nickname with %s", (_, input, expectedNickname) => {
  expect(parseNickname(input)).toMatchObject({ nickname: expectedNickname, isValid: true });
});

test.each([
  ["nothing", ""],
  ["spaces", "   "],
  ["a line break", "\n"],
  ["a zero-width space", " \u200B "],
  ["the joiner and variation selector of a deleted emoji", "\u200D \uFE0F"],
])("clears the nickname when the input is %s", (_, input) => {
  expect(parseNickname(input)).toEqual({ nickname: null, codePointCount: 0, isValid: true });
});

test.each([
  ["24 letters", "a".repeat(24), 24, true],
  ["25 letters", "a".repeat(25), 25, false],
  ["24 letters between spaces", ` ${"a".repeat(24)} `, 24, true],
  ["24 surrogate pairs", "🔌".repeat(24), 24, true],
  ["25 surrogate pairs", "🔌".repeat(25), 25, false],
  ["24 letters with combining accents", "e\u0301".repeat(24), 24, true],
])("counts the code points of %s", (_, input, codePointCount, isValid) => {
  expect(parseNickname(input)).toMatchObject({ codePointCount, isValid });
});
