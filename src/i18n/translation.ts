/** The keys of an English dictionary with any text, so that a missing translation is a type error. */
export type Translation<Dictionary> = {
  [Key in keyof Dictionary]: Dictionary[Key] extends string ? string : Translation<Dictionary[Key]>;
};
