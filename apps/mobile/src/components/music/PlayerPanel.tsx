import { GENRE_NAMES } from '@social-gym/domain/music';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Hero, IconButton, Row, Stack, Text } from '@/components/ui';
import { toggleShuffle, useShuffle } from '@/store/playback';
import type { NowPlaying } from '@/store/player';
import { sizes, spacing } from '@/theme';

import { Cover } from './Cover';
import { SeekBar } from './SeekBar';

export function PlayerPanel({ track, isPlaying, problem, toggle, next }: NowPlaying): ReactElement {
  const { isShuffled } = useShuffle();
  return (
    <>
      {problem && (
        <Banner tone="danger" message={problem} action={{ label: 'Try again', onPress: toggle }} />
      )}
      <Hero style={styles.panel}>
        <Row gap="md">
          <Cover uri={track.artUrl} size={52} />
          <Stack grow gap="none">
            <Text variant="title" tone="onHero" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {track.title}
            </Text>
            <Text tone="onHeroMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {GENRE_NAMES[track.genre]}
            </Text>
          </Stack>
        </Row>
        <SeekBar durationSec={track.durationSec} isPlaying={isPlaying} />
        <Row justify="center" gap="xxl">
          <IconButton
            icon="shuffle"
            label="Shuffle"
            role="switch"
            aria-checked={isShuffled}
            variant={isShuffled ? 'onHero' : 'plain'}
            tone={isShuffled ? 'onHeroAccent' : 'onHero'}
            onPress={toggleShuffle}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            variant="primary"
            style={styles.main}
            onPress={toggle}
          />
          <IconButton icon="play-skip-forward" label="Next track" tone="onHero" onPress={next} />
        </Row>
      </Hero>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: spacing.md },
  main: { width: sizes.gymTouch, height: sizes.gymTouch },
});
