import { cardsOf, type Wrap } from '@social-gym/domain/wrap';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '@/components/common/navigation';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { isGone, QueryView } from '@/components/common/QueryView';
import { Button, IconButton, Row, Screen, toast, useColumnWidth } from '@/components/ui';
import { shareFile } from '@/services/share-file';
import { captureStory, storyLayoutWidth } from '@/services/snapshot';
import { makeStyles, radii, spacing } from '@/theme';

import { PERIOD_LABELS } from './labels';
import { DESIGN_SIZE } from './story-parts';
import { StoryCard } from './StoryCard';
import { useWrap } from './useWrap';
import { withFonts } from './withFonts';

/** The header and the Share button. */
const SURROUND_HEIGHT = 170;
const LEGIBLE_WIDTH = 288;

/** As wide as shows the whole card, unless that makes it too small to read. */
function usePreviewWidth(): number {
  const freeHeight = useWindowDimensions().height - SURROUND_HEIGHT;
  const fitting = (freeHeight * DESIGN_SIZE.width) / DESIGN_SIZE.height;
  return Math.min(useColumnWidth() - 2 * spacing.lg, Math.max(LEGIBLE_WIDTH, fitting));
}

export function WrapScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWrap(id);
  const banner = <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (query.data && !isGone(query.error)) return <WrapCards wrap={query.data} banner={banner} />;
  return (
    <Screen title="Wrap" onBack={goBack} banner={banner}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function WrapCards({ wrap, banner }: { wrap: Wrap; banner: ReactElement }): ReactElement {
  const styles = useStyles();
  const previewWidth = usePreviewWidth();
  const fullSize = useRef<View>(null);
  const [chosenPage, setPage] = useState(1);
  const [isSharing, setSharing] = useState(false);

  const cards = cardsOf(wrap);
  const pages = cards.length;
  // A correction can shorten the month while it is open.
  const page = Math.min(chosenPage, pages);
  const shown = { wrap, card: cards[page - 1]!, place: pages > 1 ? `${page} of ${pages}` : '' };

  async function share(): Promise<void> {
    const name = `social-gym-${wrap.id}${pages > 1 ? `-card-${page}` : ''}.png`;
    setSharing(true);
    await withFonts(() => captureStory(fullSize))
      .then((uri) => shareFile({ name, mimeType: 'image/png', uri }))
      .catch(() => toast('The image could not be shared. Try again.', { tone: 'danger' }));
    setSharing(false);
  }

  const turn = (to: number, label: string): ReactElement | false =>
    pages > 1 && (
      <IconButton
        variant="outlined"
        icon={to < page ? 'chevron-back' : 'chevron-forward'}
        label={label}
        disabled={isSharing || to < 1 || to > pages}
        onPress={() => setPage(to)}
      />
    );

  return (
    <View style={styles.fill}>
      <Screen
        title={PERIOD_LABELS[wrap.period]}
        subtitle={shown.place ? `Card ${shown.place}` : undefined}
        onBack={goBack}
        banner={banner}
        footer={
          <Row gap="md">
            {turn(page - 1, 'Previous card')}
            <Button
              label="Share"
              icon="share-outline"
              loading={isSharing}
              onPress={share}
              style={styles.fill}
            />
            {turn(page + 1, 'Next card')}
          </Row>
        }
      >
        <View testID="wrap-card" style={styles.preview}>
          <StoryCard {...shown} width={previewWidth} />
        </View>
      </Screen>
      <View ref={fullSize} aria-hidden collapsable={false} style={styles.offScreen}>
        <StoryCard {...shown} width={storyLayoutWidth()} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  preview: {
    alignSelf: 'center',
    borderRadius: radii.hero,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  offScreen: { position: 'absolute', top: 0, left: -5000 },
}));
