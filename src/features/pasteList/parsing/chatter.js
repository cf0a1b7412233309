const BRACKETED_TEXT_PATTERN = /\([^()]*\)|※.*/g;
const JAPANESE_SENTENCE_PATTERN =
  /[。?]|(?:です|ます|ました|かな|たい|思う|ください)[ぁ-ゖ!…w ]{0,6}$|(?:[ぁ-ゖ][^ぁ-ゖ]*){7}/;
const ENGLISH_FUNCTION_WORD_PATTERN =
  /\b(?:the|i(?= )|i'm|is|are|was|my|it|this|that|to|of|you|we|will|have|should|but)\b(?!-)/gi;
const QUESTION_PATTERN = /\?|(?:です|ます|でしょう)か/;
const HEADING_PATTERN = /構成|見積|合計|総額|全部で|自作|予算|^ほか\d+点$|^\d+ more$|\b(?:build|parts? list|budget)\b/i;
const NO_ITEM_PATTERN =
  /^(?:とりあえず|一旦|今回は)?(?:なし|無し|ありません|[後あ]と?で|後日|純正$|不要|未定|ー|n\/a|none|tbd|stock|included|integrated|onboard|igpu|オンボ|(?:cpu ?)?(?:内蔵|付属)(?!.*[a-z]{2}.*\d[gt]b)|リテール)/i;

/** Tells whether `text` reads as prose, apart from its remarks in brackets. */
export function isSentence(text) {
  const mainText = text.replace(BRACKETED_TEXT_PATTERN, '');
  return JAPANESE_SENTENCE_PATTERN.test(mainText) || (mainText.match(ENGLISH_FUNCTION_WORD_PATTERN)?.length ?? 0) >= 2;
}

export function isQuestion(text) {
  return QUESTION_PATTERN.test(text);
}

export function isHeading(text) {
  return HEADING_PATTERN.test(text.replace(BRACKETED_TEXT_PATTERN, ''));
}

/** Tells whether the value of a label says that the build has no such item: "GPU: なし", "Cooler: stock". */
export function deniesItem(value) {
  return NO_ITEM_PATTERN.test(value);
}
