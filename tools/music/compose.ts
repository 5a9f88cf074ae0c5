import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { drawCover } from './cover';
import { master } from './master';
import { mixSong } from './mix';
import { CATALOGUE, SONGS } from './songs';

const folder = fileURLToPath(new URL('../../apps/server/assets/music', import.meta.url));
const [wanted] = process.argv.slice(2);
const songs = SONGS.filter((song) => wanted === undefined || song.id === wanted);

if (songs.length === 0) {
  console.error(
    `No track is called "${wanted}". Choose from: ${SONGS.map(({ id }) => id).join(', ')}`,
  );
  process.exit(1);
}

await mkdir(folder, { recursive: true });
for (const song of songs) {
  const { lufs, truePeak } = master(await mixSong(song), join(folder, `${song.id}.m4a`));
  await drawCover(song, join(folder, `${song.id}.webp`));
  console.log(`${song.id}: ${lufs} LUFS, true peak ${truePeak} dBTP`);
}
await writeFile(join(folder, 'tracks.json'), `${JSON.stringify(CATALOGUE, null, 2)}\n`);
