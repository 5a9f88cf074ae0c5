import { formatVolumeBadge, nextVolumeBadgeKg, VOLUME_BADGES_KG } from '@social-gym/domain/badge';
import { formatVolume } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { useUnit } from '@/store/me';
import { makeStyles, radii, spacing } from '@/theme';

interface BadgesProps {
  /** The lifter's own total, or for others the highest threshold reached. */
  liftedKg: number;
  showsProgress?: boolean;
}

export function Badges({ liftedKg, showsProgress }: BadgesProps): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const nextKg = nextVolumeBadgeKg(liftedKg);

  return (
    <>
      <SectionHeading title="Volume badges" />
      <Card>
        <Row wrap justify="space-between" gap="xs">
          {VOLUME_BADGES_KG.map((kg) => {
            const isEarned = kg < (nextKg ?? Infinity);
            return (
              <Stack key={kg} gap="xs" align="center">
                <View style={[styles.medal, isEarned && styles.earned]}>
                  <Icon
                    name={isEarned ? 'medal' : 'lock-closed-outline'}
                    label={isEarned ? 'Earned' : 'Not earned yet'}
                    size={22}
                    tone={isEarned ? 'onRecord' : 'muted'}
                  />
                </View>
                <Text variant="labelSmall" tone={isEarned ? 'text' : 'muted'}>
                  {formatVolumeBadge(kg)}
                </Text>
              </Stack>
            );
          })}
        </Row>
        {showsProgress && nextKg !== null && (
          <Stack gap="xs">
            <ProgressBar value={liftedKg / nextKg} label={`Towards ${formatVolumeBadge(nextKg)}`} />
            <Text variant="caption" tone="muted">
              {formatVolume(nextKg - liftedKg, unit)} {unit} to go until {formatVolumeBadge(nextKg)}
            </Text>
          </Stack>
        )}
      </Card>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  medal: { padding: spacing.sm + 2, borderRadius: radii.round, backgroundColor: colors.fill },
  earned: { backgroundColor: colors.record },
}));
