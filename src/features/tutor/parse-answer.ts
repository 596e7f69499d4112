export interface AnswerSpan {
  text: string;
  style: 'plain' | 'strong' | 'emphasis';
}

export interface AnswerBlock {
  /** The bullet or number of a list item. */
  marker: string | null;
  spans: AnswerSpan[];
}

const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d+)[.)])\s+(.+)$/;
const HEADING_PATTERN = /^#{1,6}\s+(.+)$/;
// CommonMark parsers leave **“得”**的 unformatted, because their flanking rules assume spaces between words.
const SPAN_PATTERN = /(\*{2,3}[^*\s][^*]*\*{2,3}|\*[^*\s][^*]*\*|`[^`]+`)/;

function parseSpans(text: string): AnswerSpan[] {
  // Splitting on one capture group puts the formatted parts at the odd indexes.
  return text.split(SPAN_PATTERN).flatMap((part, index): AnswerSpan[] => {
    if (index % 2 === 0) return part ? [{ text: part, style: 'plain' }] : [];
    return [
      { text: part.replace(/^[*`]+|[*`]+$/g, ''), style: part.startsWith('**') ? 'strong' : 'emphasis' },
    ];
  });
}

function parseBlock(row: string): AnswerBlock {
  const [, heading] = HEADING_PATTERN.exec(row) ?? [];
  if (heading)
    return { marker: null, spans: parseSpans(heading).map(({ text }) => ({ text, style: 'strong' })) };

  const [, number, itemText] = LIST_ITEM_PATTERN.exec(row) ?? [];
  if (itemText) return { marker: number ? `${number}.` : '•', spans: parseSpans(itemText) };
  return { marker: null, spans: parseSpans(row) };
}

/** Reads the emphasis, lists and headings of a Markdown answer. Everything else, links and HTML included, stays text. */
export function parseAnswer(answer: string): AnswerBlock[] {
  return answer
    .split('\n')
    .map((row) => row.trim())
    .filter((row) => row !== '')
    .map(parseBlock);
}

/** The answer without its Markdown marks, for screen readers. */
export function getPlainText(answer: string): string {
  return parseAnswer(answer)
    .map(({ spans }) => spans.map((span) => span.text).join(''))
    .join('\n');
}
