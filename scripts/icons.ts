import sharp from 'sharp';
import { PALETTES } from '@/lib/ui/tokens';
import { runCommand } from './support/command';

const { accent, high: sunlight, card: white } = PALETTES.light;

/** A sun rising over a glucose curve, on a canvas of 100 with its centre at 50. */
function emblem(sun: string, curve: string, scale: number): string {
  const rays = [-72, -36, 0, 36, 72]
    .map((angle) => `<path d="M50 26v-8" transform="rotate(${angle} 50 48)"/>`)
    .join('');
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -48)" stroke-linecap="round" fill="none">
    <path d="M35 50a15 15 0 1 1 30 0z" fill="${sun}"/>
    <g stroke="${sun}" stroke-width="4.5">${rays}</g>
    <path d="M18 72c9 0 11-10 20-10s13 14 23 14 11-10 21-10" stroke="${curve}" stroke-width="6.5"/>
  </g>`;
}

const IMAGES: Record<string, { size: number; content: string }> = {
  icon: {
    size: 1024,
    content: `<rect width="100" height="100" fill="${accent}"/>${emblem(sunlight, white, 1)}`,
  },
  // Launchers may crop all but the middle two thirds.
  'adaptive-icon': { size: 1024, content: emblem(sunlight, white, 0.66) },
  'monochrome-icon': { size: 1024, content: emblem(white, white, 0.66) },
  'notification-icon': { size: 96, content: emblem(white, white, 1.3) },
  splash: {
    size: 512,
    content: `<circle cx="50" cy="50" r="50" fill="${accent}"/>${emblem(sunlight, white, 0.9)}`,
  },
};

runCommand(async () => {
  for (const [name, { size, content }] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
    await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
  }
});
