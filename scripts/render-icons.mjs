// Renders the app icons and the splash image from mobile/assets/logo.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = new URL('../mobile/assets/', import.meta.url);
const logo = readFileSync(new URL('logo.svg', ASSET_DIRECTORY), 'utf8');
const glyph = logo.replace(/<rect[^>]*>/, '');

const images = [
  // iOS rounds the corners itself.
  { fileName: 'icon.png', svg: logo.replace('rx="20"', ''), width: 1024 },
  { fileName: 'splash-icon.png', svg: logo, width: 512 },
  // Android shows only the middle of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    svg: glyph.replace('0 0 72 72', '-24 -24 120 120'),
    width: 1024,
  },
  { fileName: 'notification-icon.png', svg: glyph.replace('#9FF0CE', '#fff'), width: 96 },
];

for (const { fileName, svg, width } of images) {
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng();
  writeFileSync(new URL(fileName, ASSET_DIRECTORY), png);
}
