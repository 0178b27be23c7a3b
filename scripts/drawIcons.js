import sharp from 'sharp';
import { inProject } from './project.js';

const NO_GROUND = '#ground { display: none }';

// `share` is how much of the picture's width the drawing takes.
const ICONS = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'icon', size: 1024, opaque: true },
  // Android may crop all but the middle 61% of an adaptive icon, to a circle.
  { name: 'adaptive-icon', size: 1024, share: 0.7, stylesheet: NO_GROUND },
  { name: 'splash-icon', size: 1024, stylesheet: NO_GROUND },
  { name: 'favicon', size: 48 },
  { name: 'notification-icon', size: 96, stylesheet: `${NO_GROUND} #sparkle { fill: white; stroke: white }` },
];

for (const { name, size, share = 1, stylesheet, opaque } of ICONS) {
  const margin = Math.round((size * (1 - share)) / 2);
  const picture = sharp(inProject('assets/icon.svg'), { svg: { stylesheet } })
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' });
  await (opaque ? picture.removeAlpha() : picture).toFile(inProject(`assets/${name}.png`));
}
