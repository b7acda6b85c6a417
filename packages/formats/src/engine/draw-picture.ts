// Draws a picture as its document shows it: cropped, turned, or with masks over it.
import type { DrawnPicture, Overlay, PictureRecipe } from '../host';
import { heightOf, WHOLE, widthOf } from '../pdf/boxes';
import { type Bitmap, type Canvases, paint, type Pen } from './canvas';

const LONGEST_SIDE = 2000;

function drawOverlay<Image>(pen: Pen<Image>, overlay: Overlay, { width, height }: Bitmap): void {
  pen.save();
  pen.fillStyle = overlay.color;
  pen.translate(overlay.x * width, overlay.y * height);
  pen.rotate((overlay.turns ?? 0) * 2 * Math.PI);
  pen.beginPath();
  if (overlay.shape === 'polygon') for (const [x, y] of overlay.points) pen.lineTo(x * width, y * height);
  else if (overlay.shape === 'text') {
    const size = overlay.height * height;
    pen.font = `${size}px sans-serif`;
    overlay.text.split('\n').forEach((line, index) => pen.fillText(line, 0, (index + 1) * size));
  } else if (overlay.shape === 'ellipse') {
    const [across, down] = [(overlay.width * width) / 2, (overlay.height * height) / 2];
    pen.ellipse(across, down, Math.abs(across), Math.abs(down), 0, 0, 2 * Math.PI);
  } else pen.fillRect(0, 0, overlay.width * width, overlay.height * height);
  pen.fill();
  pen.restore();
}

export async function drawPicture<Image extends Bitmap>(
  canvases: Canvases<Image>,
  { layers, overlays = [], crop = WHOLE, quarterTurns = 0, type }: PictureRecipe,
): Promise<DrawnPicture | undefined> {
  const images = await Promise.all(layers.map(canvases.decode)).catch(() => []);
  const [base] = images;
  if (!base?.width || !base.height) return undefined;
  const [width, height] = [widthOf(crop) * base.width, heightOf(crop) * base.height];
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const [across, down] = quarterTurns % 2 ? [height, width] : [width, height];

  return paint(canvases, { width: across * scale, height: down * scale }, type, (pen) => {
    pen.scale(scale, scale);
    pen.translate(across / 2, down / 2);
    pen.rotate((quarterTurns * Math.PI) / 2);
    pen.translate(-width / 2 - crop.left * base.width, -height / 2 - crop.top * base.height);
    for (const image of images) pen.drawImage(image, 0, 0, base.width, base.height);
    for (const overlay of overlays) drawOverlay(pen, overlay, base);
  });
}
