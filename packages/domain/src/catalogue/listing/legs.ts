import type { Listing } from './format';

export const LEGS: Listing = {
  quads: {
    barbell: `
Squat|Back Squat|Kniebeuge|Kniebeugen|Squat arrière|Sentadilla|Agachamento|Agachamento livre
Front Squat|Frontkniebeuge|Frontkniebeugen|Squat avant|Sentadilla frontal|Agachamento frontal
High-Bar Squat
Low-Bar Squat
Paused Squat|Pause Squat
Box Squat
Pin Squat|Anderson Squat
Safety Bar Squat|SSB Squat
Zercher Squat
Overhead Squat|OHS
Barbell Lunge
Barbell Split Squat
Barbell Bulgarian Split Squat`,
    machine: `
Leg Press|Beinpresse|Presse à cuisses|Prensa de piernas
Leg Extension|Quad Extension|Beinstrecker
Hack Squat
Seated Leg Press|Horizontal Leg Press
Single-Leg Press
Single-Leg Extension
Pendulum Squat
Belt Squat
Machine Squat|V-Squat`,
    dumbbell: `
Bulgarian Split Squat|BSS|Rear-Foot-Elevated Split Squat
Goblet Squat
Dumbbell Lunge
Walking Lunge
Reverse Lunge
Lateral Lunge|Side Lunge
Dumbbell Split Squat
Dumbbell Squat
Step-Up`,
    'smith-machine': `
Smith Machine Squat|Smith Squat
Smith Machine Split Squat
Smith Machine Lunge`,
    kettlebell: `
Kettlebell Goblet Squat
Kettlebell Front Squat`,
    bodyweight: `
Bodyweight Squat|Air Squat
Bodyweight Lunge
Pistol Squat
Sissy Squat
Cossack Squat
Jump Squat
Box Jump`,
    assisted: `
Assisted Pistol Squat`,
  },
  hamstrings: {
    barbell: `
Romanian Deadlift|RDL|Rumänisches Kreuzheben|Soulevé de terre roumain|Peso muerto rumano|Levantamento terra romeno
Stiff-Leg Deadlift|SLDL|Stiff-Legged Deadlift|Straight-Leg Deadlift
Good Morning`,
    machine: `
Lying Leg Curl|Lying Hamstring Curl
Seated Leg Curl|Seated Hamstring Curl
Standing Leg Curl`,
    dumbbell: `
Dumbbell Romanian Deadlift|Dumbbell RDL
Single-Leg Romanian Deadlift|Single-Leg RDL`,
    'smith-machine': `
Smith Machine Romanian Deadlift|Smith RDL`,
    bodyweight: `
Nordic Curl|Nordic Hamstring Curl
Glute-Ham Raise|GHR`,
  },
  glutes: {
    barbell: `
Hip Thrust|Empuje de cadera|Elevação pélvica
Barbell Glute Bridge`,
    machine: `
Machine Hip Thrust|Glute Drive
Hip Abduction|Hip Abductor
Hip Adduction|Hip Adductor
Machine Glute Kickback
Reverse Hyperextension|Reverse Hyper`,
    cable: `
Cable Glute Kickback
Cable Pull-Through
Cable Hip Abduction`,
    dumbbell: `
Dumbbell Hip Thrust
Dumbbell Sumo Squat
Curtsy Lunge`,
    'smith-machine': `
Smith Machine Hip Thrust`,
    bodyweight: `
Glute Bridge
Single-Leg Glute Bridge
Single-Leg Hip Thrust`,
    band: `
Clamshell`,
  },
  calves: {
    machine: `
Standing Calf Raise
Seated Calf Raise
Leg Press Calf Raise|Calf Press|Calf Press on Leg Press
Donkey Calf Raise`,
    dumbbell: `
Dumbbell Calf Raise|Standing Dumbbell Calf Raise`,
    'smith-machine': `
Smith Machine Calf Raise|Standing Smith Machine Calf Raise`,
    bodyweight: `
Single-Leg Calf Raise
Tibialis Raise|Tib Raise`,
  },
};
