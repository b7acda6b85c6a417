// Reads the few Protocol Buffers messages that a newer package holds, by field number.
import { strFromU8 } from 'fflate';

import { damagedFile } from '../../containers';
import type { SqlValue } from '../../containers/sqlite';

const WIRE = { varint: 0, fixed64: 1, bytes: 2, fixed32: 5 };

export type Message = Map<number, (number | Uint8Array)[]>;

export function messageOf(encoded: SqlValue | undefined): Message {
  const bytes = encoded instanceof Uint8Array ? encoded : new Uint8Array();
  const message: Message = new Map();
  let at = 0;
  function varint(): number {
    for (let value = 0, scale = 1; at < bytes.length && scale < 2 ** 70; scale *= 128) {
      const byte = bytes[at++] ?? 0;
      value += (byte & 127) * scale;
      if (byte < 128) return value;
    }
    throw damagedFile('its note types or its list of pictures cannot be read');
  }
  while (at < bytes.length) {
    const key = varint();
    const [field, wire] = [Math.floor(key / 8), key % 8];
    const number = wire === WIRE.fixed64 ? 8 : wire === WIRE.fixed32 ? 4 : varint();
    const values = message.get(field) ?? [];
    values.push(wire === WIRE.varint ? number : bytes.subarray(at, (at += number)));
    message.set(field, values);
  }
  return message;
}

export function textIn(message: Message, field: number): string {
  const value = message.get(field)?.[0];
  return value instanceof Uint8Array ? strFromU8(value) : '';
}
