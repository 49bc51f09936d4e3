import { isAscii } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { OperatorError } from '../operator-error.ts';

export interface ByteSource {
  name: string;
  /** Each call reads from the start. */
  read(): AsyncIterable<Buffer>;
}

const SAMPLE_BYTES = 4096;

const encodingOf = (sample: Buffer) =>
  chardet.analyse(sample).find(({ name, confidence }) => name.startsWith('UTF') && confidence >= 80)?.name ??
  'windows-1252';

/** Unless the encoding is given, it is judged where the first letter outside ASCII comes, which may be far down. */
export async function* readText(source: ByteSource, encoding?: string): AsyncGenerator<string> {
  if (encoding && !iconv.encodingExists(encoding))
    throw new OperatorError(`${source.name} is said to be in "${encoding}", which is not a known encoding.`);
  let decoder = encoding ? iconv.getDecoder(encoding) : undefined;
  let sample = Buffer.alloc(0);
  for await (const chunk of source.read()) {
    if (decoder) yield decoder.write(chunk);
    else if (sample.length === 0 && isAscii(chunk)) yield chunk.toString('latin1');
    else {
      sample = Buffer.concat([sample, chunk]);
      const start = sample.findIndex((byte) => byte > 127);
      if (sample.length - start < SAMPLE_BYTES) continue;
      decoder = iconv.getDecoder(encodingOf(sample.subarray(start, start + SAMPLE_BYTES)));
      yield decoder.write(sample);
    }
  }
  yield decoder ? (decoder.end() ?? '') : iconv.decode(sample, encodingOf(sample));
}

/** At least this many characters from the start, if there are so many. */
export async function readStart(source: ByteSource, length: number): Promise<string> {
  let text = '';
  for await (const chunk of readText(source)) {
    text += chunk;
    if (text.length >= length) break;
  }
  return text;
}
