// Reads XML as a stream. A DTD is skipped, so no entity is ever fetched or expanded.
/// <reference path="./saxen.d.ts" />
import { decodeXML } from 'entities/decode';
import { DecodeUTF8 } from 'fflate';
import { Parser } from 'saxen';

import { Refusal } from '@aqb/domain';

import type { Checkpoint } from '../found';
import { damagedFile } from './zip';

/** Bounds the recursion of everything that walks a tree. Word's own files stay under 60. */
const DEEPEST_NESTING = 200;
const SLICE_LENGTH = 64 * 1024;

/** Names have no namespace prefix, since programs choose their own. Of `id` and `r:id`, the second is kept. */
export type XmlAttributes = Record<string, string | undefined>;

export interface XmlElement {
  name: string;
  attributes: XmlAttributes;
  children: (XmlElement | string)[];
}

export interface XmlListener {
  /** `attributes` may only be called before this returns. */
  open?(name: string, attributes: () => XmlAttributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

/** Decoded text, or UTF-8 in pieces as `Zip.chunks` gives it. */
export type XmlSource = string | AsyncIterable<Uint8Array>;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
const unescaped = (text: string): string => (text.includes('&') ? decodeXML(text) : text);

function localAttributes(raw: Record<string, string>): XmlAttributes {
  const attributes: XmlAttributes = {};
  for (const name in raw) {
    const local = localName(name);
    if (name.startsWith('xmlns') || (local === name && Object.hasOwn(attributes, local))) continue;
    attributes[local] = unescaped(raw[name] ?? '');
  }
  return attributes;
}

async function* slicesOf(source: XmlSource, checkpoint?: Checkpoint): AsyncGenerator<string> {
  if (typeof source === 'string') {
    for (let at = 0; at < source.length; at += SLICE_LENGTH) {
      await checkpoint?.(at / source.length);
      yield source.slice(at, at + SLICE_LENGTH);
    }
    return;
  }
  let slice = '';
  const decoder = new DecodeUTF8((text) => (slice = text));
  for await (const chunk of source) {
    decoder.push(chunk);
    yield slice;
  }
}

/** `checkpoint` is for a string; `Zip.chunks` takes its own. */
export async function streamXml(
  source: XmlSource,
  listener: XmlListener,
  checkpoint?: Checkpoint,
): Promise<void> {
  let depth = 0;
  /** How much the parser was given since its last tag, all of which it scans again on each write. */
  let backlog = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      backlog = 0;
      if (++depth > DEEPEST_NESTING) {
        throw new Refusal(`This file nests its content over ${DEEPEST_NESTING} levels deep.`);
      }
      listener.open?.(localName(name), () => localAttributes(attributes()));
    })
    .on('closeTag', (name) => {
      depth--;
      listener.close?.(localName(name));
    })
    .on('text', (text) => listener.text?.(unescaped(text)))
    .on('cdata', (text) => listener.text?.(text))
    .on('error', (error) => {
      throw damagedFile(`its XML cannot be read (${error.message})`);
    });

  let waiting = '';
  for await (const slice of slicesOf(source, checkpoint)) {
    // saxen misreads a tag that is cut after a ">" in an attribute, so a write ends only before a "<".
    const cut = slice.lastIndexOf('<');
    if (cut < 0 || waiting.length + cut < backlog) waiting += slice;
    else {
      backlog += waiting.length + cut;
      parser.write(waiting + slice.slice(0, cut));
      waiting = slice.slice(cut);
    }
  }
  parser.write(waiting).end();
}

/** Builds a tree only of each outermost element that is `wanted`, so that memory holds one at a time. */
export function eachElement(
  source: XmlSource,
  wanted: (name: string) => boolean,
  take: (element: XmlElement) => void,
  checkpoint?: Checkpoint,
): Promise<void> {
  const open: XmlElement[] = [];
  const listener: XmlListener = {
    open(name, attributes) {
      if (open.length === 0 && !wanted(name)) return;
      const element = { name, attributes: attributes(), children: [] };
      open.at(-1)?.children.push(element);
      open.push(element);
    },
    text: (text) => open.at(-1)?.children.push(text),
    close() {
      const element = open.pop();
      if (element && open.length === 0) take(element);
    },
  };
  return streamXml(source, listener, checkpoint);
}

/** The root element, whole. */
export async function parseXml(source: XmlSource, checkpoint?: Checkpoint): Promise<XmlElement> {
  let root: XmlElement | undefined;
  await eachElement(
    source,
    () => true,
    (element) => (root ??= element),
    checkpoint,
  );
  if (!root) throw damagedFile('its XML is empty');
  return root;
}

/** All child elements, or those of one name. */
export const childrenOf = (parent: XmlElement | undefined, name?: string): XmlElement[] =>
  (parent?.children ?? []).filter(
    (node): node is XmlElement => typeof node !== 'string' && (name === undefined || node.name === name),
  );

/** The first element down a path of names. */
export const childOf = (parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined =>
  path.reduce<XmlElement | undefined>(
    (element, name) =>
      element?.children.find((node): node is XmlElement => typeof node !== 'string' && node.name === name),
    parent,
  );

/** The outermost elements of a name, at any depth. */
export function descendantsOf(
  parent: XmlElement | undefined,
  name: string,
  found: XmlElement[] = [],
): XmlElement[] {
  for (const node of parent?.children ?? []) {
    if (typeof node === 'string') continue;
    if (node.name === name) found.push(node);
    else descendantsOf(node, name, found);
  }
  return found;
}

export const textOf = (node: XmlElement | string | undefined): string =>
  typeof node === 'string' ? node : (node?.children.map(textOf).join('') ?? '');

const escaped = (text: string) => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The HTML that an element holds, whether it was escaped, as it should be, or written as XML. */
export function markupOf(element: XmlElement): string {
  if (element.children.every((node) => typeof node === 'string')) return element.children.join('');
  const written = (node: XmlElement | string): string => {
    if (typeof node === 'string') return escaped(node);
    const attributes = Object.entries(node.attributes).map(
      ([name, value = '']) => ` ${name}="${escaped(value)}"`,
    );
    const content = node.children.map(written).join('');
    return `<${node.name}${attributes.join('')}${content ? `>${content}</${node.name}>` : '/>'}`;
  };
  return element.children.map(written).join('');
}

/** From the start of a file. Empty if that is not XML. */
export function rootNameOf(start: string): string {
  if (!/^\s*</.test(start)) return '';
  return localName(/<([\w:-]+)/.exec(start.replace(/<!--[^]*?(?:-->|$)/g, ''))?.[1] ?? '');
}
