// The little of a canvas that the engine uses, which a browser's and the server's both have.
import type { DrawnPicture } from '../host';

export interface Bitmap {
  width: number;
  height: number;
}

export interface Pen<Image> {
  fillStyle: unknown;
  font: string;
  translate(x: number, y: number): void;
  scale(x: number, y: number): void;
  rotate(angle: number): void;
  save(): void;
  restore(): void;
  beginPath(): void;
  lineTo(x: number, y: number): void;
  ellipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    turn: number,
    from: number,
    to: number,
  ): void;
  fill(): void;
  fillRect(x: number, y: number, width: number, height: number): void;
  fillText(text: string, x: number, y: number): void;
  drawImage(image: Image, x: number, y: number, width: number, height: number): void;
}

export interface Surface<Image> {
  pen: Pen<Image>;
  /** Encodes what was drawn, and frees the canvas. */
  finish(type: 'png' | 'jpg'): Promise<Uint8Array>;
}

export interface Canvases<Image extends Bitmap> {
  create(width: number, height: number): Surface<Image>;
  decode(file: Uint8Array): Promise<Image>;
}

/** Draws on white, as a transparent diagram would vanish in dark mode. */
export async function paint<Image extends Bitmap>(
  canvases: Canvases<Image>,
  size: Bitmap,
  type: 'png' | 'jpg',
  draw: (pen: Pen<Image>) => void | Promise<void>,
): Promise<DrawnPicture> {
  const [width, height] = [Math.max(1, Math.round(size.width)), Math.max(1, Math.round(size.height))];
  const { pen, finish } = canvases.create(width, height);
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  await draw(pen);
  return { bytes: await finish(type), width, height };
}
