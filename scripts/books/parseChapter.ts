import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { Block, RichText } from '../../src/domain/books/blocks';
import type { TextRange } from '../../src/domain/text/textRange';
import { applyTypography } from './applyTypography';

const REVIEW_HEADING_DEPTH = 4;
const QUOTED_SOURCE_LENGTH = 60;
/** Emphasis that did not close and HTML entities both reach us as text. */
const UNPARSED_MARKUP = /\*|&#?\w+;/;

function createUnsupportedError({ type, raw }: Token): Error {
  return new Error(`Unsupported ${type}: "${raw.trim().slice(0, QUOTED_SOURCE_LENGTH)}"`);
}

/** Without extensions, marked produces only its built-in tokens. */
function listContentTokens(tokens: Token[]): MarkedToken[] {
  return (tokens as MarkedToken[]).filter(token => token.type !== 'space');
}

function parseRichText(tokens: Token[]): RichText {
  let text = '';
  const emphases: TextRange[] = [];
  for (const token of listContentTokens(tokens)) {
    if (token.type === 'strong' || token.type === 'em') {
      const startIndex = text.length;
      text += parseRichText(token.tokens).text;
      emphases.push({ startIndex, endIndex: text.length });
    } else if (token.type === 'escape') {
      text += token.text;
    } else if (token.type === 'text' && !UNPARSED_MARKUP.test(token.raw)) {
      text += token.raw.replaceAll('\n', ' ');
    } else {
      throw createUnsupportedError(token);
    }
  }
  return { text: applyTypography(text), ...(emphases.length > 0 && { emphases }) };
}

/** Parses the content of a list item or quotation, which must be a single paragraph. */
function parseOnlyParagraph(container: Tokens.ListItem | Tokens.Blockquote): RichText {
  const [token, ...otherTokens] = listContentTokens(container.tokens);
  const isParagraph = token?.type === 'paragraph' || token?.type === 'text';
  if (!isParagraph || !token.tokens || otherTokens.length > 0) {
    throw createUnsupportedError(container);
  }
  return parseRichText(token.tokens);
}

function parseHeading(token: Tokens.Heading): Block {
  const level = token.depth;
  if (level !== 1 && level !== 2 && level !== 3) throw createUnsupportedError(token);
  return { kind: 'heading', level, content: parseRichText(token.tokens) };
}

function parseParagraph({ tokens }: Tokens.Paragraph): Block {
  const [image] = listContentTokens(tokens);
  if (image?.type !== 'image' || tokens.length > 1) {
    return { kind: 'paragraph', content: parseRichText(tokens) };
  }
  const drawingId = /^drawing:(.+)$/.exec(image.href)?.[1];
  if (drawingId === undefined) throw createUnsupportedError(image);
  return { kind: 'figure', drawingId, content: parseRichText(image.tokens) };
}

function parseBlock(token: MarkedToken): Block {
  switch (token.type) {
    case 'heading':
      return parseHeading(token);
    case 'paragraph':
      return parseParagraph(token);
    case 'blockquote':
      return { kind: 'keyPoint', content: parseOnlyParagraph(token) };
    case 'code':
      return { kind: 'formula', content: { text: token.text } };
    case 'list':
      if (token.ordered && token.start !== 1) throw createUnsupportedError(token);
      return { kind: 'list', isOrdered: token.ordered, items: token.items.map(parseOnlyParagraph) };
    case 'table':
      return {
        kind: 'table',
        rows: [token.header, ...token.rows].map(row => row.map(cell => parseRichText(cell.tokens))),
      };
    default:
      throw createUnsupportedError(token);
  }
}

function parseReview(question: Tokens.Heading, answer: MarkedToken | undefined): Block {
  if (answer?.type !== 'paragraph') {
    throw new Error(`Review question has no answer paragraph: "${question.text}"`);
  }
  return {
    kind: 'review',
    question: parseRichText(question.tokens),
    answer: parseRichText(answer.tokens),
  };
}

/** Parses the Markdown subset of docs/content.md, and throws on anything outside it. */
export function parseChapter(markdown: string): Block[] {
  const tokens = listContentTokens(lexer(markdown));
  const blocks: Block[] = [];
  for (let token = tokens.shift(); token; token = tokens.shift()) {
    if (token.type === 'heading' && token.depth === REVIEW_HEADING_DEPTH) {
      blocks.push(parseReview(token, tokens.shift()));
    } else {
      blocks.push(parseBlock(token));
    }
  }
  return blocks;
}
