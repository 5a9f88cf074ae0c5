import type { Wrap, WrapCard } from '@social-gym/domain/wrap';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { useMe } from '@/store/me';
import { palettes } from '@/theme';

import { DayBars, Totals } from './Figures';
import { PERIOD_LABELS, wrapTitle } from './labels';
import { Lists, TopLifts } from './Lists';
import { Box, Caption, DESIGN_SIZE, StoryScale, Words } from './story-parts';

interface StoryCardProps {
  wrap: Wrap;
  card: WrapCard;
  /** "2 of 3", or empty for the only card. */
  place: string;
  width: number;
}

/** The picture that gets posted. It looks the same in both colour schemes. */
export function StoryCard({ wrap, card, place, width }: StoryCardProps): ReactElement {
  const { handle } = useMe();
  const scale = width / DESIGN_SIZE.width;
  return (
    <StoryScale value={scale}>
      <Box style={styles.card}>
        <Box style={styles.ring}>
          <Box style={styles.hole} />
        </Box>
        <Box style={styles.head}>
          <Caption>{[PERIOD_LABELS[wrap.period], place].filter(Boolean).join(' · ')}</Caption>
          <Words variant="display">{wrapTitle(wrap)}</Words>
        </Box>
        <Box style={styles.body}>
          {card.isCover && <Totals wrap={wrap} />}
          {card.lists.length > 0 ? (
            <Lists wrap={wrap} lists={card.lists} />
          ) : (
            <>
              <DayBars wrap={wrap} />
              {wrap.topLifts.length > 0 && <TopLifts wrap={wrap} />}
            </>
          )}
        </Box>
        <Box style={styles.foot}>
          <Icon name="barbell" size={20 * scale} tone="onHeroAccent" />
          <Words variant="heading" style={styles.brand}>
            Social Gym
          </Words>
          <Words variant="labelSmall" tone="onHeroMuted">{`@${handle}`}</Words>
        </Box>
      </Box>
    </StoryScale>
  );
}

const { hero, artwork } = palettes.light;

// The ring is two discs: a browser's capture draws no shadow well, and leaves seams in a border.
const styles = {
  card: { ...DESIGN_SIZE, backgroundColor: hero, padding: 28, gap: 18, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -110,
    right: -130,
    padding: 52,
    borderRadius: 160,
    backgroundColor: `${artwork}2E`,
  },
  hole: { width: 216, height: 216, borderRadius: 108, backgroundColor: `${hero}B0` },
  head: { gap: 2 },
  body: { flex: 1, gap: 18 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  brand: { flexGrow: 1, flexShrink: 0 },
} satisfies Record<string, ViewStyle>;
