import sharp from 'sharp';
import { seededRandom, type Random } from './random';
import type { Song } from './song';

type Motif = (palette: Song['palette'], random: Random) => string;

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

const skyline: Motif = ([ground, main, highlight], random) =>
  `<circle cx="${150 + random() * 210}" cy="200" r="135" fill="${highlight}"/>` +
  repeat(3, (row) =>
    repeat(11, (column) => {
      const top = 190 + row * 75 + random() * 110;
      return `<rect x="${column * 50 - row * 14}" y="${top}" width="51" height="512" fill="${row === 2 ? ground : main}" opacity="${0.55 + row * 0.25}"/>`;
    }),
  );

const currents: Motif = ([, main, highlight], random) => {
  const [phase, wavelength, twist] = [random() * 6, 45 + random() * 60, 0.1 + random() * 0.15];
  return repeat(24, (line) => {
    const swell = 55 * Math.sin((Math.PI * line) / 23);
    const points = repeat(
      67,
      (x) =>
        `${x * 8 - 8},${line * 22 + swell * Math.sin((x * 8) / wavelength + phase + line * twist)} `,
    );
    return `<polyline points="${points}" fill="none" stroke="${line % 5 === 2 ? highlight : main}" stroke-width="${2 + swell / 7}"/>`;
  });
};

const turbine: Motif = ([, main, highlight], random) => {
  const centre = `cx="${190 + random() * 130}" cy="${190 + random() * 130}"`;
  return repeat(
    12,
    (ring) =>
      `<circle ${centre} r="${26 + ring * 34}" fill="none" stroke="${ring % 4 === 1 ? highlight : main}" stroke-width="${12 + random() * 16}" stroke-dasharray="${8 + random() ** 2 * 220} ${8 + random() * 36}"/>`,
  );
};

const peaks: Motif = ([ground, main, highlight], random) =>
  repeat(
    60,
    () =>
      `<circle cx="${random() * 512}" cy="${random() * 300}" r="${0.6 + random() * 1.6}" fill="#fff"/>`,
  ) +
  repeat(
    4,
    (halo) =>
      `<circle cx="256" cy="230" r="${80 + halo * 36}" fill="${highlight}" opacity="${halo ? 0.16 : 1}"/>`,
  ) +
  repeat(4, (row) => {
    const ridge = repeat(
      9,
      (x) => `${x * 64},${270 + row * 58 + (x % 2 ? -1 : 1) * random() * 50} `,
    );
    return `<polygon points="0,512 ${ridge}512,512" fill="${row < 2 ? main : ground}" opacity="${row % 2 ? 0.95 : 0.6}"/>`;
  });

const bolt: Motif = ([ground, main, highlight], random) =>
  `<g transform="rotate(${random() * 50 - 25} 256 256)">` +
  repeat(9, (strip) => {
    const tear = repeat(20, (x) => `${x * 40 - 120},${strip * 80 - 70 + random() * 30} `);
    return `<polygon points="-120,${strip * 80 - 100} ${tear}640,${strip * 80 - 100}" fill="${main}"/>`;
  }) +
  `<polygon points="310,40 130,290 235,290 195,475 385,210 275,210" fill="${highlight}" stroke="${ground}" stroke-width="18"/></g>`;

const MOTIFS: Record<Song['genre'], Motif> = {
  'dark-hip-hop': skyline,
  'liquid-dnb': currents,
  'industrial-techno': turbine,
  'melodic-dubstep': peaks,
  'hard-punk-rock': bolt,
};

export async function drawCover(song: Song, path: string): Promise<void> {
  const art = MOTIFS[song.genre](song.palette, seededRandom(song.id));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"><rect width="512" height="512" fill="${song.palette[0]}"/>${art}</svg>`;
  await sharp(Buffer.from(svg)).webp({ quality: 85 }).toFile(path);
}
