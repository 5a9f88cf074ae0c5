import { formatNumber, formatVolume } from '@social-gym/domain/weight';
import { daysOf, type Wrap } from '@social-gym/domain/wrap';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { formatDate } from '@/components/common/dates';
import { useUnit } from '@/store/me';
import { palettes } from '@/theme';

import { Box, Caption, Words } from './story-parts';

/** Seven characters fit across the card at full size, and a longer volume shrinks to match. */
const volumeFontSize = (text: string): number => Math.min(84, 600 / text.length);

export function Totals({ wrap }: { wrap: Wrap }): ReactElement {
  const unit = useUnit();
  const volume = formatVolume(wrap.totalVolumeKg, unit);
  const stats = [
    { label: 'Sessions', value: formatNumber(wrap.sessions) },
    { label: 'Days trained', value: `${wrap.daysTrained}/${daysOf(wrap).length}` },
    { label: wrap.prIds.length === 1 ? 'PR' : 'PRs', value: formatNumber(wrap.prIds.length) },
  ];
  return (
    <Box style={styles.totals}>
      <Box style={styles.volume}>
        <Words
          variant="figureHero"
          tone="onHeroAccent"
          style={{ fontSize: volumeFontSize(volume), lineHeight: 90 }}
        >
          {volume}
        </Words>
        <Words variant="figureLarge" style={styles.unit}>
          {unit}
        </Words>
      </Box>
      <Caption>Total volume</Caption>
      <Box style={styles.stats}>
        {stats.map(({ label, value }) => (
          <Box key={label} style={styles.stat}>
            <Words variant="figureLarge">{value}</Words>
            <Words variant="caption" tone="onHeroMuted">
              {label}
            </Words>
          </Box>
        ))}
      </Box>
    </Box>
  );
}

/** A day trained with no weight still shows. */
const LOWEST_BAR_PERCENT = 12;

/** One bar for each day of the period, as high as its volume. */
export function DayBars({ wrap }: { wrap: Wrap }): ReactElement {
  const days = daysOf(wrap);
  const isWeek = wrap.period === 'week';
  const peakKg = Math.max(1, ...days.map(({ volumeKg }) => volumeKg));
  const gap = isWeek ? 8 : 3;
  const labelled = isWeek ? days : [days[0]!, days[days.length - 1]!];
  return (
    <Box style={styles.chart}>
      <Box style={{ ...styles.bars, gap }}>
        {days.map(({ date, isTrained, volumeKg }) => {
          const percent = Math.max(LOWEST_BAR_PERCENT, (100 * volumeKg) / peakKg);
          const bar = { ...styles.bar, borderRadius: gap - 1, height: `${percent}%` as const };
          return <Box key={date} style={isTrained ? bar : styles.restDay} />;
        })}
      </Box>
      <Box style={{ ...styles.days, gap }}>
        {labelled.map(({ date }) => (
          <Words key={date} variant="caption" tone="onHeroMuted" style={isWeek ? styles.day : {}}>
            {formatDate(date, isWeek ? 'EEE' : 'd MMM')}
          </Words>
        ))}
      </Box>
    </Box>
  );
}

const { artwork, heroFill } = palettes.light;

const styles = {
  totals: { marginTop: -14 },
  volume: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  unit: { flexShrink: 0 },
  stats: { flexDirection: 'row', gap: 8, marginTop: 16 },
  stat: { flex: 1, padding: 10, paddingTop: 4, borderRadius: 12, backgroundColor: heroFill },
  chart: { flex: 1, gap: 6 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, backgroundColor: artwork },
  restDay: { flex: 1, height: 4, borderRadius: 2, backgroundColor: heroFill },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { flex: 1, textAlign: 'center' },
} satisfies Record<string, TextStyle>;
