import { type Document, DOMParser, Element, type Node, ParseError, Text } from '@xmldom/xmldom';

import { createNoTimesError, LyricFileError, quoteExcerpt } from './lyric-file-error.js';
import type { TimedRow, TimedText } from './timed-text.js';
import { getChildOriginMs, type Interval, parseInterval } from './ttml-time.js';

const MAX_DEPTH = 32;
const RUBY_TEXT_VALUES = new Set(['text', 'textContainer', 'delimiter']);

interface ParagraphContent {
  current: TimedText;
  rows: TimedText[];
  translations: string[];
}

function parseXml(text: string): Document {
  const problems: string[] = [];
  const parser = new DOMParser({
    onError: (level, message) => {
      problems.push(message);
      if (level !== 'warning') throw new Error(message);
    },
  });
  try {
    return parser.parseFromString(text.trimStart(), 'text/xml');
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const line = (error.locator as { lineNumber?: number } | undefined)?.lineNumber;
    const message = `The file is not well-formed XML: ${(problems.at(-1) ?? error.message).slice(0, 200)}`;
    throw new LyricFileError('invalid_lyric_file', message, line);
  }
}

function getChildElements(node: Node): Element[] {
  return [...node.childNodes].filter((child) => child instanceof Element);
}

function getAttributeByLocalName(element: Element, localName: string): string {
  return [...element.attributes].find((attribute) => attribute.localName === localName)?.value ?? '';
}

function assertDepth(element: Element, depth: number): void {
  if (depth <= MAX_DEPTH) return;
  const message = `Elements are nested more than ${MAX_DEPTH} deep.`;
  throw new LyricFileError('invalid_lyric_file', message, element.lineNumber);
}

function appendText(row: TimedText, source: string): void {
  // Indentation of a pretty-printed file separates Latin words, but never hanzi.
  const isIndentation = source.includes('\n') && source.trim() === '';
  if (isIndentation && !/[\p{Script=Latin},.!?]$/u.test(row.text.slice(-1))) return;
  const text = source.replace(/[ \t\r\n]+/g, ' ');
  row.text += row.text.endsWith(' ') ? text.trimStart() : text;
}

function addMark(row: TimedText, timeMs: number | null): void {
  if (timeMs !== null) row.marks.push({ offset: row.text.length, timeMs });
}

function readInline(parent: Element, interval: Interval, content: ParagraphContent, depth: number): void {
  assertDepth(parent, depth);
  const originMs = getChildOriginMs(getChildElements(parent), interval);
  for (const child of parent.childNodes) {
    if (child instanceof Text) appendText(content.current, child.data);
    if (!(child instanceof Element)) continue;
    const role = getAttributeByLocalName(child, 'role');
    const isRubyText = RUBY_TEXT_VALUES.has(getAttributeByLocalName(child, 'ruby'));
    if (child.localName === 'br') {
      content.current = { text: '', marks: [] };
      content.rows.push(content.current);
    } else if (role === 'x-translation') {
      content.translations.push((child.textContent ?? '').replace(/\s+/g, ' '));
    } else if (role !== 'x-roman' && !isRubyText && child.localName !== 'metadata') {
      const span = parseInterval(child, originMs);
      addMark(content.current, span.startMs);
      readInline(child, span.startMs === null ? interval : span, content, depth + 1);
      addMark(content.current, span.endMs);
    }
  }
}

function readParagraph(paragraph: Element, interval: Interval, container: Interval): TimedRow[] {
  const firstRow: TimedText = { text: '', marks: [] };
  const content: ParagraphContent = { current: firstRow, rows: [firstRow], translations: [] };
  readInline(paragraph, interval, content, 0);

  const fileLine = paragraph.lineNumber ?? 1;
  const marks = content.rows.flatMap((row) => row.marks);
  const startMs = interval.startMs ?? marks[0]?.timeMs ?? container.startMs;
  const text = paragraph.textContent?.trim() ?? '';
  if (startMs === null) {
    if (text === '') return [];
    throw new LyricFileError('untimed_line', `${quoteExcerpt(text)} has no begin attribute.`, fileLine);
  }
  const closingMark = content.current.marks.find(
    ({ offset }) => offset >= content.current.text.trimEnd().length,
  );
  const times = { fileLine, startMs, endMs: interval.endMs ?? closingMark?.timeMs ?? null };
  const inheritedTimes =
    interval.startMs === null ? { ...times, endMs: times.endMs ?? container.endMs } : times;
  return [
    ...content.rows.map((row) => ({ ...row, ...inheritedTimes })),
    ...content.translations.map((text) => ({ text, marks: [], isTranslation: true, ...inheritedTimes })),
  ];
}

function readContainer(container: Element, interval: Interval, depth: number): TimedRow[] {
  assertDepth(container, depth);
  const strayText = [...container.childNodes].find(
    (child) => child instanceof Text && child.data.trim() !== '',
  );
  if (strayText) {
    const message = `${quoteExcerpt(strayText.textContent?.trim() ?? '')} is outside a <p> element.`;
    throw new LyricFileError('untimed_line', message, strayText.lineNumber);
  }
  const children = getChildElements(container).filter(
    ({ localName }) => localName !== 'head' && localName !== 'metadata',
  );
  const originMs = getChildOriginMs(children, interval);
  return children.flatMap((child) => {
    const childInterval = parseInterval(child, originMs);
    if (child.localName === 'p') return readParagraph(child, childInterval, interval);
    return readContainer(child, childInterval.startMs === null ? interval : childInterval, depth + 1);
  });
}

export function parseTtml(text: string): TimedRow[] {
  const root = parseXml(text).documentElement;
  if (root?.localName !== 'tt') {
    throw new LyricFileError(
      'invalid_lyric_file',
      `The XML root element is <${root?.tagName}>; TTML needs <tt>.`,
    );
  }
  if (!/\sbegin\s*=/.test(text) && root.getElementsByTagNameNS('*', 'p').length > 0) {
    throw createNoTimesError();
  }
  return readContainer(root, { startMs: null, endMs: null }, 0);
}
