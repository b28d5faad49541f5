import { SaxesParser } from 'saxes';
import type { ParseResult } from '../parseResult';
import type { Task } from '../task';
import type { FileLocation } from './routeFile';

const CHUNK_LENGTH = 8000;

export interface XmlElement {
  /** Without a namespace prefix. */
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

export function listChildren(element: XmlElement | undefined, tag: string): XmlElement[] {
  return element?.children.filter(child => child.tag === tag) ?? [];
}

export function findChild(element: XmlElement | undefined, tag: string): XmlElement | undefined {
  return element?.children.find(child => child.tag === tag);
}

export function getChildText(element: XmlElement | undefined, tag: string): string {
  return findChild(element, tag)?.text.trim() ?? '';
}

/**
 * Returns the document, with only the elements in `keptTags`. Each is a child of its nearest kept
 * ancestor, which flattens wrappers such as `extensions`.
 */
export function* parseXmlTree(
  text: string,
  keptTags: ReadonlySet<string>,
): Task<ParseResult<XmlElement, 'malformed', { location: FileLocation }>> {
  const document: XmlElement = { tag: '', attributes: {}, children: [], text: '' };
  const rootFrame = { element: document, isKept: false };
  const parentFrames: (typeof rootFrame)[] = [];
  let frame = rootFrame;

  function appendText(content: string) {
    if (frame.isKept && frame.element.children.length === 0) frame.element.text += content;
  }

  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    const isKept = keptTags.has(tag);
    const element = isKept ? { tag, attributes, children: [], text: '' } : frame.element;
    if (isKept) frame.element.children.push(element);
    parentFrames.push(frame);
    frame = { element, isKept };
  });
  parser.on('closetag', () => {
    frame = parentFrames.pop() ?? rootFrame;
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  try {
    for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
      parser.write(text.slice(offset, offset + CHUNK_LENGTH));
      yield offset / text.length;
    }
    parser.close();
  } catch (error) {
    const location = { kind: 'line', number: parser.line, excerpt: '' } as const;
    return { ok: false, errorCode: 'malformed', location, cause: error };
  }
  return { ok: true, value: document };
}
