const LANGUAGE_CODES =
  `af am ar bg bn ca cs cy da de el en es et eu fa fi fr ga gd he hi hr hu hy id is
  it ja ka km ko ku lt lv mn ms ne nl no pl pt ro ru sk so sq sr sv th tr uk vi zh`.split(/\s+/);

/** Lists the names of major languages in `locale`. Most are also the adjective of a people. */
export function listLanguageNames(locale) {
  const displayNames = new Intl.DisplayNames(locale, { type: "language" });
  return LANGUAGE_CODES.map((code) => displayNames.of(code));
}
