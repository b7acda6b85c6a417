// Zip and XML: limits, damage, and the same result however the bytes are cut.
import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { Refusal } from '@aqb/domain';

import { childOf, openZip, parseXml, textOf } from '.';

async function* inPieces(text, length) {
  const bytes = strToU8(text);
  for (let at = 0; at < bytes.length; at += length) yield bytes.subarray(at, at + length);
}

describe('XML', () => {
  const xml = `\ufeff<?xml version="1.0"?><x:a r:id="1>2" id="no"><b>题 &lt;&#x1F600;&#119909;<![CDATA[<i>&amp;]]></b><c/></x:a>`;

  it('reads the same wherever it is cut', async () => {
    for (let length = 1; length < 60; length++) {
      const root = await parseXml(inPieces(xml, length));
      expect(root).toMatchObject({ name: 'a', attributes: { id: '1>2' } });
      expect(textOf(childOf(root, 'b'))).toBe('题 <😀𝑥<i>&amp;');
    }
  });

  it('expands no entity', async () => {
    const root = await parseXml('<!DOCTYPE a [<!ENTITY e SYSTEM "other.txt"><!ENTITY f "ff">]><a>&e;&f;</a>');
    expect(textOf(root)).toBe('&e;&f;');
  });

  it('refuses deep nesting and broken tags by name', async () => {
    await expect(parseXml('<a>'.repeat(5000))).rejects.toThrow('over 200 levels');
    await expect(parseXml('<a><b></a>')).rejects.toThrow('its XML cannot be read');
  });
});

describe('zip', () => {
  const bytes = zipSync({
    'a/': {},
    'a/Pru\u0308fung.txt': strToU8('x'.repeat(3e6)),
    '__MACOSX/._a': strToU8('x'),
  });

  it('lists files by composed names, and streams one in small pieces', async () => {
    const zip = await openZip(bytes);
    expect(zip.names).toEqual(['a/Prüfung.txt']);
    const lengths = [];
    for await (const chunk of zip.chunks(zip.names[0])) lengths.push(chunk.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(65_536);
    expect(lengths.reduce((sum, length) => sum + length)).toBe(3e6);
  });

  it('refuses past its limits before unpacking', async () => {
    await expect(openZip(bytes, { entries: 2, unpackedMb: 9 })).rejects.toThrow('over 2 files');
    await expect(openZip(bytes, { entries: 9, unpackedMb: 2 })).rejects.toThrow('over 2 MB');
  });

  it('gives the right bytes or a refusal, whichever byte is spoiled', async () => {
    const small = zipSync({ a: strToU8('question '.repeat(40)) });
    const spoiled = async (at, flip) => {
      const changed = small.map((byte, index) => (index === at ? byte ^ flip : byte));
      const result = await openZip(changed)
        .then((zip) => zip.read('a'))
        .catch((error) => error);
      if (!(result instanceof Refusal)) expect(strFromU8(result)).toBe('question '.repeat(40));
    };
    const flips = fc.integer({ min: 1, max: 255 });
    await fc.assert(fc.asyncProperty(fc.nat(small.length - 1), flips, spoiled), { seed: 1, numRuns: 400 });
  });
});
