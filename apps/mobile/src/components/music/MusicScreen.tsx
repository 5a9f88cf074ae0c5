import { GENRE_NAMES, GENRES, type Genre, type Track } from '@social-gym/domain/music';
import { useState, type ReactElement } from 'react';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Button, Chip, ChipRow, EmptyState, RowGroup, Screen } from '@/components/ui';
import { useTracks } from '@/data/tracks';
import { useDownloads } from '@/store/downloads';
import { playList, playTrack } from '@/store/playback';
import { usePlayer } from '@/store/player';

import { PlayerPanel } from './PlayerPanel';
import { TrackRow } from './TrackRow';

/** A download stays listed, to play or remove, when the library lacks it or cannot be had. */
function withDownloads(library: Track[], downloads: Track[]): Track[] {
  const listed = new Set(library.map(({ id }) => id));
  return [...library, ...downloads.filter(({ id }) => !listed.has(id))];
}

export function MusicScreen(): ReactElement {
  const [genre, setGenre] = useState<Genre | null>(null);
  const { data: library, error, refetch } = useTracks();
  const downloads = useDownloads(({ tracks }) => tracks);
  const now = usePlayer();
  const all = withDownloads(library ?? [], downloads);
  const shown = all.filter((track) => !genre || track.genre === genre);

  return (
    <Screen
      title="Music"
      onBack={goBack}
      banner={<OfflineBanner />}
      footer={
        now ? (
          <PlayerPanel {...now} />
        ) : (
          shown.length > 0 && (
            <Button label="Play" icon="play" size="large" onPress={() => playList(shown)} />
          )
        )
      }
    >
      <ChipRow>
        <Chip label="All" selected={!genre} onPress={() => setGenre(null)} />
        {GENRES.map((each) => (
          <Chip
            key={each}
            label={GENRE_NAMES[each]}
            selected={each === genre}
            onPress={() => setGenre(each)}
          />
        ))}
      </ChipRow>
      <QueryView query={{ data: all.length > 0 ? shown : library, error, refetch }}>
        {(tracks) =>
          tracks.length > 0 ? (
            <RowGroup>
              {tracks.map((track) => (
                <TrackRow key={track.id} track={track} onPlay={() => playTrack(track, tracks)} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon="musical-notes-outline"
              title={library ? 'No tracks here yet' : 'Nothing of this genre is downloaded'}
              action={{ label: 'Show all tracks', onPress: () => setGenre(null) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
