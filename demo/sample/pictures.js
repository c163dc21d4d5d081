// Drawings that stand in for owners' photos in the sample.
import sharp from 'sharp';

const FACADES = ['#E9C46A', '#D98E73', '#A8C3B0', '#EAD9C4', '#9DB4CE'];

const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const repeat = (count, draw) => Array.from({ length: count }, (_, i) => draw(i)).join('');

const bay = (top, ground) =>
  `${rect(0, top, 160, 120 - top, ground)}<path d="M30 120L54 ${top + 2}H106L130 120" fill="none" stroke="#FFF" stroke-width="1.6"/>`;
const windows = (y) =>
  repeat(
    6,
    (i) => rect(9 + i * 25, y, 14, 18, '#FFF', 1) + rect(10.5 + i * 25, y + 1.5, 11, 15, '#5E7C96'),
  );
const tree = (x) =>
  `${rect(x - 2, 52, 4, 28, '#6B4F3A')}<circle cx="${x}" cy="42" r="19" fill="#5B9562"/><circle cx="${x + 9}" cy="50" r="12" fill="#4C8554"/>`;
const sign = (x, y) =>
  `${rect(x, y, 12, 12, '#1F5FBF', 2)}<path d="M${x + 4.4} ${y + 9.4}v-6.6h2.2a2 2 0 0 1 0 4h-2.2" fill="none" stroke="#FFF" stroke-width="1.4"/>`;

const SCENES = {
  courtyard: (facade) =>
    rect(0, 0, 160, 76, facade) +
    windows(6) +
    windows(34) +
    rect(0, 66, 160, 10, '#8C8780') +
    bay(76, '#77767B') +
    tree(14) +
    sign(74, 56),
  garage: (facade) =>
    rect(0, 0, 160, 76, '#CFCDCA') +
    rect(0, 0, 160, 16, '#A9A7A5') +
    rect(56, 16, 48, 3, '#FFFBE6', 1) +
    rect(0, 52, 160, 12, facade) +
    bay(76, '#8B8C90') +
    repeat(
      2,
      (i) => rect(14 + i * 116, 10, 16, 82, '#E4E2DF') + rect(14 + i * 116, 66, 16, 8, '#F2C230'),
    ) +
    sign(74, 32),
  carport: (facade) =>
    rect(0, 0, 160, 78, '#CFE6F5') +
    tree(148) +
    rect(0, 20, 34, 58, facade) +
    rect(0, 62, 160, 16, '#7FAE76') +
    bay(78, '#9A958E') +
    shape('M30 32L42 22H118L130 32Z', '#54463C') +
    repeat(2, (i) => rect(36 + i * 84, 32, 4, 66, '#8A6D55')) +
    sign(74, 34),
  driveway: (facade) =>
    rect(0, 0, 160, 78, '#D8EAF6') +
    rect(38, 34, 84, 44, facade) +
    shape('M30 36L80 8L130 36Z', '#6E4B45') +
    rect(54, 46, 52, 32, '#F7F5F0', 1) +
    repeat(4, (i) => rect(54, 52 + i * 6.5, 52, 0.6, '#C9C5BC')) +
    rect(0, 78, 160, 42, '#86B57B') +
    shape('M24 120L52 78H108L136 120Z', '#A9A49C') +
    tree(14) +
    tree(146),
};

const CHARGER = `${rect(96, 54, 8, 14, '#24292F', 2)}<circle cx="100" cy="59" r="1.8" fill="#5BE584"/>`;
const drawn = new Map();

/** A JPEG of a kind of space. `variant` picks its colours, and `closeUp` a nearer view. */
export function drawSpace({ scene, variant, hasCharger, closeUp }) {
  const body = SCENES[scene](FACADES[variant % FACADES.length]) + (hasCharger ? CHARGER : '');
  const svg = `<svg width="800" height="600" viewBox="${closeUp ? '34 30 92 69' : '0 0 160 120'}">${body}</svg>`;
  if (!drawn.has(svg)) drawn.set(svg, sharp(Buffer.from(svg)).jpeg().toBuffer());
  return drawn.get(svg);
}
