import { parseBar } from '@social-gym/domain/draft';
import type { Rack } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';

import { plural } from '@/components/common/plural';
import { IconButton, ListRow, RowGroup } from '@/components/ui';
import { useRacks } from '@/store/exercise-settings';

import type { Guide } from '../editor/useGuide';
import { LiveSheet } from './LiveSheet';
import { SettingField } from './SettingField';

const USUAL_BARS = { kg: [20, 15, 10, 7.5], lb: [45, 35, 25, 15] };
const PLATE_SIZES = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 0.5],
};
const MAX_PAIRS = 12;

export function RackSheet({
  guide: { unit },
  onClose,
}: {
  guide: Guide;
  onClose(): void;
}): ReactElement {
  const rack = useRacks((racks) => racks[unit]);
  const amend = (change: Partial<Rack>): void =>
    useRacks.setState({ [unit]: { ...rack, ...change } });

  function plateRow(weight: number): ReactElement {
    const pairs = rack.plates.find((plate) => plate.weight === weight)?.pairs ?? 0;
    const others = rack.plates.filter((plate) => plate.weight !== weight);
    return (
      <ListRow
        key={weight}
        title={`${weight} ${unit}`}
        trailing={pairs === 0 ? 'None' : plural(pairs, 'pair')}
        action={[-1, 1].map((by) => (
          <IconButton
            key={by}
            icon={by < 0 ? 'remove' : 'add'}
            label={`${by < 0 ? 'Fewer' : 'More'} ${weight} ${unit} plates`}
            disabled={pairs + by < 0 || pairs + by > MAX_PAIRS}
            onPress={() => amend({ plates: [...others, { weight, pairs: pairs + by }] })}
          />
        ))}
      />
    );
  }

  return (
    <LiveSheet title="Bar and plates" onClose={onClose}>
      <SettingField
        label="Bar"
        suffix={unit}
        hint={`For every barbell lift that you log in ${unit}.`}
        value={rack.bar}
        presets={USUAL_BARS[unit]}
        parse={(text) => parseBar(text, unit)}
        onChange={(bar) => amend({ bar })}
      />
      <RowGroup>{PLATE_SIZES[unit].map(plateRow)}</RowGroup>
    </LiveSheet>
  );
}
