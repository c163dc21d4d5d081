// Draws the app's icon, splash logo and Android foreground from the logo of the server's pages.
import sharp from 'sharp';
import { inRoot } from './programs.js';

const BRAND = '#512DA8';

async function draw(name, size, markShare, backdrop) {
  const mark = await sharp(inRoot('server', 'pages', 'logo.svg'), { density: 800 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  const canvas = `<svg width="${size}" height="${size}" viewBox="0 0 2 2" fill="${BRAND}">${backdrop}</svg>`;
  await sharp(Buffer.from(canvas))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(inRoot('mobile', 'assets', name));
}

await draw('icon.png', 1024, 1, '<rect width="2" height="2"/>');
await draw('logo.png', 384, 0.94, '<circle cx="1" cy="1" r="1"/>');
await draw('adaptive-icon.png', 1024, 0.66, '');
