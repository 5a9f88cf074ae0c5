import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { formatClock } from '@/components/common/dates';
import { Row, Text } from '@/components/ui';
import { seekTo } from '@/store/playback';
import { usePosition } from '@/store/player';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { sliderProps } from './sliderProps';

const STEP_SEC = 5;
const KNOB = 14;

type SeekBarProps = { durationSec: number; isPlaying: boolean };

export function SeekBar({ durationSec, isPlaying }: SeekBarProps): ReactElement {
  const styles = useStyles();
  const playedSec = usePosition((position) => position && Math.floor(position));
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const box = useRef({ left: 0, width: 1 });

  // The length is rounded, so its last second may not exist.
  const within = (seconds: number): number => Math.max(0, Math.min(seconds, durationSec - 1));
  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number =>
    within(Math.round(((nativeEvent.pageX - box.current.left) / box.current.width) * durationSec));
  const shownSec = Math.min(draggedSec ?? playedSec ?? 0, durationSec);

  return (
    <View>
      <View
        {...sliderProps((steps) => seekTo(within(shownSec + steps * STEP_SEC)))}
        aria-label="Position in track"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={`${formatClock(shownSec)} of ${formatClock(durationSec)}`}
        style={styles.target}
        onLayout={({ nativeEvent }) => {
          box.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSec(secondsAt(event));
        }}
        onResponderMove={(event) => setDraggedSec(secondsAt(event))}
        onResponderRelease={(event) => {
          seekTo(secondsAt(event));
          setDraggedSec(null);
        }}
        onResponderTerminate={() => setDraggedSec(null)}
      >
        <View style={styles.rail}>
          <View style={[styles.played, { width: `${(100 * shownSec) / durationSec}%` }]} />
          <View style={styles.knob} />
        </View>
      </View>
      <Row justify="space-between" style={styles.times}>
        <Text variant="caption" tone="onHeroMuted">
          {playedSec === null && isPlaying ? 'Loading…' : formatClock(shownSec)}
        </Text>
        <Text variant="caption" tone="onHeroMuted">
          {formatClock(durationSec)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { height: sizes.touch, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.heroFill,
    pointerEvents: 'none',
  },
  played: { height: '100%', borderRadius: radii.round, backgroundColor: colors.artwork },
  knob: {
    width: KNOB,
    height: KNOB,
    marginHorizontal: -KNOB / 2,
    borderRadius: radii.round,
    backgroundColor: colors.onHero,
  },
  times: { marginTop: -spacing.md, pointerEvents: 'none' },
}));
