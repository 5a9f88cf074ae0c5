import { adjustRest, skipRest, type Rest } from '@social-gym/domain/draft';
import { MINUS } from '@social-gym/domain/weight';
import { WORKOUT_LIMITS } from '@social-gym/domain/workout';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/components/common/dates';
import { Button, Icon, Row, Text } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

import { useChange, useDraft } from '../editor/editor';
import { useSecondsSince } from '../useSecondsSince';

const STEP_SEC = 15;
/** How long the strip stays to say that the rest is over. */
const LINGER_SEC = 5;
const NO_REST: Rest = { setId: '', endsAt: 0, totalSec: 1 };

function RestButtons({ canGrow }: { canGrow: boolean }): ReactElement {
  const change = useChange();
  const adjust = (seconds: number): void =>
    change((draft) => adjustRest(draft, seconds, Date.now()));
  return (
    <Row gap="none">
      <Button
        variant="ghost"
        size="small"
        label={`${MINUS}${STEP_SEC}`}
        aria-label={`${MINUS}${STEP_SEC} seconds of rest`}
        onPress={() => adjust(-STEP_SEC)}
      />
      <Button
        variant="ghost"
        size="small"
        label={`+${STEP_SEC}`}
        aria-label={`+${STEP_SEC} seconds of rest`}
        disabled={!canGrow}
        onPress={() => adjust(STEP_SEC)}
      />
      <Button
        variant="ghost"
        size="small"
        label="Skip"
        aria-label="Skip rest"
        onPress={() => change(skipRest)}
      />
    </Row>
  );
}

function Countdown({ rest, children }: { rest: Rest; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const left = -useSecondsSince(rest.endsAt, LINGER_SEC);
  return (
    <View style={[styles.strip, left === -LINGER_SEC && styles.hidden]}>
      <Row wrap gap="none" justify="space-between" style={styles.line}>
        <Row gap="xs">
          <Icon name="timer-outline" tone="accent" />
          <Text role="timer" variant="figureLarge" tone="accent" maxFontSizeMultiplier={1.3}>
            {formatClock(left)}
          </Text>
          <Text aria-live="polite" variant="caption" tone="accent">
            {left > 0 ? 'rest' : 'Rest is over'}
          </Text>
        </Row>
        <View style={left <= 0 && styles.hidden}>{children}</View>
      </Row>
      <View style={[styles.bar, { width: `${(100 * Math.max(0, left)) / rest.totalSec}%` }]} />
    </View>
  );
}

/** It stays mounted between rests, so that a tick only has to show it. */
export function RestStrip(): ReactElement {
  const rest = useDraft((draft) => draft.rest) ?? NO_REST;
  const canGrow = rest.totalSec + STEP_SEC <= WORKOUT_LIMITS.restSec;
  return (
    <Countdown rest={rest}>
      <RestButtons canGrow={canGrow} />
    </Countdown>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.accentTint,
  },
  hidden: { display: 'none' },
  line: { minHeight: 50, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  bar: { height: 3, maxWidth: '100%', backgroundColor: colors.action },
}));
