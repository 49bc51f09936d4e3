import { SaxesParser } from 'saxes';
import { OperatorError } from '../operator-error.ts';
import { type ByteSource, readText } from './text.ts';

const MAX_DEPTH = 100;
const MAX_TEXT_MB = 10;

export type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. */
export interface XmlListener {
  open?(name: string, attributes: Attributes): void;
  /** `text` is what came after the element's last child. */
  close?(name: string, text: string): void;
}

const localName = (name: string) => (name.includes(':') ? name.slice(name.indexOf(':') + 1) : name);

/** Yields after each chunk, so that a caller can hand on what the listener has gathered. */
export async function* streamXml(source: ByteSource, { open, close }: XmlListener): AsyncGenerator<void> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let text = '';
  let depth = 0;
  let lengthSinceTag = 0;
  const refuse = (reason: string): never => {
    throw new OperatorError(`${source.name} cannot be read as XML: ${reason}`);
  };
  const addText = (more: string) => {
    text += more;
  };
  parser.on('error', (error) => refuse(error.message));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) refuse(`it is nested more than ${MAX_DEPTH} deep.`);
    text = '';
    lengthSinceTag = 0;
    open?.(localName(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    close?.(localName(name), text);
    text = '';
  });
  for await (const chunk of readText(source)) {
    lengthSinceTag += chunk.length;
    if (lengthSinceTag > MAX_TEXT_MB * 1024 ** 2) refuse(`an element holds more than ${MAX_TEXT_MB} MB.`);
    parser.write(chunk);
    yield;
  }
  parser.close();
}

export async function readXml(source: ByteSource, listener: XmlListener) {
  for await (const _ of streamXml(source, listener));
}
