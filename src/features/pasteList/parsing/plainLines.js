import unescape from 'lodash/unescape';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const HTML_TAG_NAMES =
  'a|b|i|u|p|em|strong|span|div|font|small|img|table|thead|tbody|tfoot|tr|t[dh]|[uod]l|li|d[dt]|h\\d';
const BBCODE_TAG_NAMES = 'url|b|i|u|size|color|font|quote|code|list|\\*|table|tr|t[dh]';

/** Turns the rows of HTML and BBCode tables into lines, and their cells into tab-separated text. */
const STRUCTURE_REPLACEMENTS = [
  // The time and sender of a message in an exported chat, and the quotes around one of several lines
  [/^\d\d?:\d\d[\t ][^\t\n ]+[\t ](?:"([^"]*)"$)?/gm, '$1'],
  // A spreadsheet quotes a cell that has a line break.
  [/(?<=^|[\t,])"[^"]*"(?=[\t,]|$)/gm, (cell) => cell.replace(/\s+/g, ' ')],
  [/[<[]tr\b[^]*?(?:[<[]\/tr[>\]]|$)/gi, (row) => `\n${row.replace(/\s+/g, ' ').replace(/<br ?\/?>/gi, ' ; ')}\n`],
  [/[<[]\/t[dh][>\]]/gi, '\t'],
  [/<\/(?:p|li|div|d[dt]|h\d)>|\[\*\]/gi, '\n'],
  [/^.*<br ?\/?>.*$/gim, (line) => line.replace(/<br ?\/?>/gi, line.includes('|') ? ' ; ' : '\n')],
];

const INLINE_REPLACEMENTS = [
  [/[\u200b-\u200f\u2060\ufe0f\ufeff™]/g, ''],
  [new RegExp(`</?(?:${HTML_TAG_NAMES})(?: [^<>]*)?>`, 'gi'), ''],
  [/<\/[a-z]+>|<[a-z]+ [a-z-]+=[^<>]*>/gi, ''],
  [new RegExp(`\\[/?(?:${BBCODE_TAG_NAMES})(?:=[^\\]]*)?\\]`, 'gi'), ''],
  // Markdown: images, links, text that is struck out, and emphasis
  [/!\[[^[\]]*\]\([^()]*\)/g, ''],
  [/\[((?:[^[\]]|\[[^[\]]*\])*)\]\((?:https?:|\/|#)(?:[^()]|\([^()]*\))*\)/g, '$1'],
  [/~~[^~]*~~|<(?:s|del)>[^<]*<\/(?:s|del)>/g, ''],
  [/\*\*|__|`|\\(?=[_*|[\]()])/g, ''],
  [/https?:\/\/[!-{}~]*/g, ''],
  [/&nbsp;/g, ' '],
  [/&yen;/g, '¥'],
  [/&times;/g, '×'],
  [/[①-⑳]/g, '・'],
];

function applyReplacements(text, replacements) {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function splitLines(text) {
  return text.split(LINE_BREAK_PATTERN);
}

/** Returns the lines of `text` without markup, links or full-width forms. */
export function getPlainLines(text) {
  return splitLines(applyReplacements(text, STRUCTURE_REPLACEMENTS)).map((line) =>
    unescape(applyReplacements(line, INLINE_REPLACEMENTS)).normalize('NFKC'),
  );
}
