// Turns photos and handwriting into pictures for the model.
import { PAGE_WIDTH, Refusal, type Stroke } from '@aqb/domain';
import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';

import type { Picture } from './types';

/** The longer side, in pixels: enough for small print. */
export const PICTURE_SIDE = 1_600;

const toPicture = (canvas: Canvas): Promise<Picture> => canvas.encode('jpeg', 85);

/** White, since JPEG would turn a transparent ground black. Drawing on it uses the units of `width`. */
function sheetOfPaper(width: number, height: number, longestSide: number) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const canvas = createCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.scale(scale, scale);
  return { canvas, pen };
}

/** Redrawing also leaves the photo's metadata, such as where it was taken, behind. */
export async function redrawImage(bytes: Uint8Array): Promise<Picture> {
  const image = await loadImage(bytes).catch(() => {
    throw new Refusal('This image is damaged, or is not a JPEG, PNG, WebP or GIF.');
  });
  const { canvas, pen } = sheetOfPaper(image.width, image.height, PICTURE_SIDE);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0);
  return toPicture(canvas);
}

export function drawInk(strokes: Stroke[]): Promise<Picture> {
  const lowest = strokes
    .flatMap(({ points }) => points.filter((_, index) => index % 2 === 1))
    .reduce((most, y) => Math.max(most, y), 0);
  const { canvas, pen } = sheetOfPaper(PAGE_WIDTH, lowest + 40, 2 * PICTURE_SIDE);
  pen.lineCap = pen.lineJoin = 'round';
  for (const { tool, width, points } of strokes) {
    pen.strokeStyle = tool === 'pen' ? 'black' : 'rgba(255, 214, 10, 0.35)';
    pen.lineWidth = width;
    pen.beginPath();
    // Starting a hair to the side makes a single tap, such as a decimal point, leave its dot.
    pen.moveTo((points[0] ?? 0) - 0.1, points[1] ?? 0);
    for (let at = 0; at + 1 < points.length; at += 2) pen.lineTo(points[at] ?? 0, points[at + 1] ?? 0);
    pen.stroke();
  }
  return toPicture(canvas);
}
