import { GENRE_NAMES, GENRES, musicApi } from '@social-gym/domain/music';
import { Option } from 'commander';

import type { Feature } from '../../feature';
import { sendStoredFile } from '../../files/send';
import { addTrack, allTracks, removeTrack, type NewTrack } from './music.library';
import type { TrackRow } from './music.queries';
import { listTracks, openTrackLink } from './music.service';

function describe({ id, title, genre, durationSec }: TrackRow): string {
  return `${id}  ${title} (${GENRE_NAMES[genre]}, ${durationSec} s)`;
}

export const music: Feature = {
  routes(router, context) {
    router.on(musicApi.list, ({ viewer, query }) => listTracks(context, viewer, query));
    router.on(musicApi.file, async ({ params, query, request, reply }) => {
      const { store, ...file } = await openTrackLink(context, params, query);
      return sendStoredFile(request, reply, store, file);
    });
  },

  commands(program, withContext) {
    const track = program.command('track').description('add, list and remove music');
    track
      .command('add <file>')
      .description('add an MP3 or M4A file to the music')
      .addOption(new Option('--genre <genre>').choices(GENRES).makeOptionMandatory())
      .option('--title <title>', "instead of the file's own title or name")
      .option('--art <picture>', "instead of the file's own cover or the genre's")
      .action((file: string, options: NewTrack) =>
        withContext(async (context) => {
          console.log(`Added ${describe(await addTrack(context, file, options))}`);
        }),
      );
    track
      .command('list')
      .description('list the tracks with their ids')
      .action(() =>
        withContext(async (context) => {
          console.log((await allTracks(context)).map(describe).join('\n'));
        }),
      );
    track
      .command('remove <id>')
      .description('remove a track that was added')
      .action((id: string) =>
        withContext(async (context) => {
          console.log(`Removed ${describe(await removeTrack(context, id))}`);
        }),
      );
  },
};
