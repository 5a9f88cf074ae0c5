import type { TemplateInput } from '@social-gym/domain/template';

type Line = [exerciseId: string, sets: number, reps: number, restSec: number];
type Starter = TemplateInput & { id: string };

function starter(id: string, name: string, description: string, lines: Line[]): Starter {
  const items = lines.map(([exerciseId, sets, reps, restSec]) => ({
    exerciseId,
    sets,
    reps,
    restSec,
  }));
  return { id, name, description, public: true, items };
}

/** The Library lists them by id. Copies and reports name the ids, so those never change. */
export const STARTERS: Starter[] = [
  starter(
    'starter-1-barbell',
    'First barbell months',
    'Full body, three days a week with a day off between. Start with a weight that feels easy, and go up a step whenever you get every rep.',
    [
      ['squat', 3, 5, 180],
      ['bench-press', 3, 5, 180],
      ['barbell-row', 3, 8, 120],
      ['romanian-deadlift', 2, 8, 120],
    ],
  ),
  starter(
    'starter-2-push',
    'Push day',
    'Chest, shoulders and triceps. Press heavy first, and end the lighter sets a rep or two short of failure. Rotate it with the pull and leg days.',
    [
      ['bench-press', 4, 6, 180],
      ['overhead-press', 3, 8, 150],
      ['incline-dumbbell-bench-press', 3, 10, 90],
      ['lateral-raise', 3, 15, 60],
      ['rope-pushdown', 3, 12, 60],
    ],
  ),
  starter(
    'starter-3-pull',
    'Pull day',
    'Back and biceps. Reset before each deadlift, and pause at the top of every row. Rotate it with the push and leg days.',
    [
      ['deadlift', 2, 5, 210],
      ['lat-pulldown', 3, 10, 120],
      ['seated-cable-row', 3, 10, 90],
      ['face-pull', 3, 15, 60],
      ['hammer-curl', 3, 12, 60],
    ],
  ),
  starter(
    'starter-4-legs',
    'Leg day',
    'Quads, hamstrings and calves. Keep the same depth as the weight goes up. Rotate it with the push and pull days.',
    [
      ['squat', 4, 6, 180],
      ['leg-press', 3, 10, 120],
      ['lying-leg-curl', 3, 12, 90],
      ['standing-calf-raise', 4, 12, 60],
      ['hanging-knee-raise', 3, 12, 60],
    ],
  ),
  starter(
    'starter-5-dumbbells',
    'Two dumbbells',
    'Full body for home or a hotel, with no bench. Two or three days a week. When the next dumbbell is too big a jump, lower the weight more slowly.',
    [
      ['goblet-squat', 3, 12, 90],
      ['dumbbell-floor-press', 3, 10, 90],
      ['dumbbell-row', 3, 10, 90],
      ['dumbbell-romanian-deadlift', 3, 12, 90],
      ['dumbbell-shoulder-press', 2, 10, 60],
    ],
  ),
];
