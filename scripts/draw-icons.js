// Draws the app icon, its Android layers, the splash mark and the web icons into apps/mobile.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCanvas, Path2D } from '@napi-rs/canvas';

import { ROOT } from './run.js';

const BLUE = '#006EE6';
/** Everything is drawn on a square of this side, with its origin at the centre. */
const SIDE = 1024;

function fillRounded(pen, [x, y, width, height], radius, fill) {
  pen.fillStyle = fill;
  pen.beginPath();
  pen.roundRect(x, y, width, height, radius);
  pen.fill();
}

function drawTile(pen, radius) {
  const sky = pen.createLinearGradient(0, -SIDE / 2, 0, SIDE / 2);
  sky.addColorStop(0, '#2E9BFF');
  sky.addColorStop(1, '#005FD6');
  fillRounded(pen, [-SIDE / 2, -SIDE / 2, SIDE, SIDE], radius, sky);
}

/** A stack of cards, the top one asking a question. */
function drawCards(pen, { scale = 1, stencil = false } = {}) {
  pen.scale(scale, scale);
  fillRounded(pen, [-196, -326, 392, 300], 56, 'rgba(255, 255, 255, 0.3)');
  fillRounded(pen, [-250, -262, 500, 300], 64, 'rgba(255, 255, 255, 0.5)');
  fillRounded(pen, [-304, -192, 608, 510], 80, '#FFFFFF');

  if (stencil) pen.globalCompositeOperation = 'destination-out';
  Object.assign(pen, { strokeStyle: BLUE, lineWidth: 60, lineCap: 'round' });
  pen.stroke(new Path2D('M-86 -6C-80 -60 -42 -86 2 -86C52 -86 88 -54 88 -10C88 52 0 52 0 112'));
  fillRounded(pen, [-37, 170, 74, 74], 37, BLUE);
}

function save(name, size, draw) {
  const canvas = createCanvas(size, size);
  const pen = canvas.getContext('2d');
  pen.translate(size / 2, size / 2);
  pen.scale(size / SIDE, size / SIDE);
  draw(pen);
  writeFileSync(join(ROOT, 'apps/mobile', `${name}.png`), canvas.toBuffer('image/png'));
}

const tile = (radius, scale) => (pen) => {
  drawTile(pen, radius);
  drawCards(pen, { scale });
};

// iOS rounds the corners itself.
save('assets/icon', 1024, tile(0));
save('assets/logo', 384, tile(230));
// Android may crop to a circle of 61% of the side.
save('assets/adaptive-icon', 1024, (pen) => drawCards(pen, { scale: 0.66 }));
save('assets/monochrome-icon', 1024, (pen) => drawCards(pen, { scale: 0.66, stencil: true }));
for (const size of [192, 512]) save(`public/icon-${size}`, size, tile(230));
// A home screen may crop an installed web app's icon to a circle of 80% of the side.
save('public/icon-full', 512, tile(0, 0.9));
