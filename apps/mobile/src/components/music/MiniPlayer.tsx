import { GENRE_NAMES } from '@social-gym/domain/music';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useRefusal } from '@/store/me';
import { usePlayer, type NowPlaying } from '@/store/player';
import { makeStyles, radii, spacing } from '@/theme';

import { Cover } from './Cover';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

const openMusic = (): void => router.navigate('/music');

function Invitation(): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Music" style={[styles.link, styles.invitation]} onPress={openMusic}>
      <Icon name="musical-notes" size={18} tone="onHeroAccent" />
      <Text variant="label" tone="onHero" {...ONE_LINE}>
        Music
      </Text>
      <Text variant="caption" tone="onHeroMuted" style={styles.words} {...ONE_LINE}>
        Five genres, no ads
      </Text>
      <Icon name="chevron-forward" size={16} tone="onHeroMuted" />
    </Touchable>
  );
}

function Controls({ track, isPlaying, problem, toggle, next }: NowPlaying): ReactElement {
  const styles = useStyles();
  const detail = problem ? 'Cannot be played. Tap for details.' : GENRE_NAMES[track.genre];
  return (
    <>
      <Touchable
        aria-label={`Music: ${track.title}, ${detail}`}
        style={styles.link}
        onPress={openMusic}
      >
        <Cover uri={track.artUrl} size={36} />
        <View style={styles.words}>
          <Text variant="label" tone="onHero" {...ONE_LINE}>
            {track.title}
          </Text>
          <Text variant="caption" tone={problem ? 'onHeroAccent' : 'onHeroMuted'} {...ONE_LINE}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        tone="onHero"
        onPress={toggle}
      />
      <IconButton icon="play-skip-forward" label="Next track" tone="onHero" onPress={next} />
    </>
  );
}

/** Sits above the tabs. It loads with the first screen, so it does not import the playback. */
export function MiniPlayer(): ReactElement | null {
  const styles = useStyles();
  const now = usePlayer();
  if (useRefusal('subscriber')) return null;
  return (
    <View style={styles.backdrop}>
      <View style={styles.bar}>{now ? <Controls {...now} /> : <Invitation />}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { paddingHorizontal: spacing.sm, paddingBottom: 6, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radii.button,
    backgroundColor: colors.hero,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 6 },
  invitation: { paddingHorizontal: spacing.md },
  words: { flex: 1 },
}));
