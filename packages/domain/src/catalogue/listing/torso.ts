import type { Listing } from './format';

export const TORSO: Listing = {
  chest: {
    barbell: `
Bench Press|Bench|Flat Bench|Flat Bench Press|Bankdrücken|Développé couché|Press de banca|Supino|Supino reto
Incline Bench Press|Incline Bench|Schrägbankdrücken|Développé incliné|Développé couché incliné|Press de banca inclinado|Supino inclinado
Decline Bench Press|Decline Bench|Développé décliné|Press de banca declinado|Supino declinado
Paused Bench Press|Pause Bench Press|Paused Bench
Wide-Grip Bench Press
Floor Press
Spoto Press
Larsen Press
Pin Press|Pin Bench Press`,
    dumbbell: `
Dumbbell Bench Press|Flat Dumbbell Bench Press|Dumbbell Chest Press|Dumbbell Bankdrücken|Dumbbell Développé couché|Dumbbell Press de banca|Dumbbell Supino
Incline Dumbbell Bench Press|Incline Dumbbell Press|Incline Dumbbell Chest Press|Incline Dumbbell
Decline Dumbbell Bench Press|Decline Dumbbell Press
Dumbbell Fly|Chest Fly|Flat Dumbbell Fly
Incline Dumbbell Fly|Incline Chest Fly
Decline Dumbbell Fly|Decline Chest Fly
Dumbbell Floor Press
Dumbbell Pullover|Pullover
Dumbbell Squeeze Press|Hex Press`,
    machine: `
Machine Chest Press|Chest Press|Seated Chest Press|Iso-Lateral Chest Press
Incline Machine Chest Press|Incline Chest Press
Decline Machine Chest Press|Decline Chest Press
Pec Deck|Chest Fly|Butterfly|Seated Machine Fly|Butterfly Pec Deck`,
    'smith-machine': `
Smith Machine Bench Press|Smith Bench|Smith Bench Press
Smith Machine Incline Bench Press|Smith Incline Press
Smith Machine Decline Bench Press`,
    cable: `
Cable Fly|Cable Crossover|Chest Fly|Cable Fly Crossover
Low Cable Fly|Low Cable Crossover|Low Cable Fly Crossover
Cable Chest Press`,
    bodyweight: `
Dip|Chest Dip|Parallel Bar Dip
Push-Up|Press-Up|Liegestütze|Pompes|Flexiones
Incline Push-Up
Decline Push-Up
Kneeling Push-Up|Knee Push-Up
Ring Dip`,
    assisted: `
Assisted Dip|Assisted Chest Dip|Assisted Triceps Dip`,
    band: `
Band Chest Press`,
  },
  back: {
    barbell: `
Deadlift|DL|Deads|Conventional Deadlift|Kreuzheben|Soulevé de terre|Peso muerto|Levantamento terra
Barbell Row|Bent-Over Row|Langhantelrudern|Vorgebeugtes Rudern|Rowing barre|Remo con barra|Remo inclinado|Remada curvada
Sumo Deadlift|Sumo Kreuzheben|Soulevé de terre sumo|Peso muerto sumo|Levantamento terra sumo
Deficit Deadlift
Paused Deadlift|Pause Deadlift
Snatch-Grip Deadlift
Rack Pull|Block Pull
Pendlay Row
Underhand Barbell Row|Yates Row|Underhand Bent-Over Row
Seal Row
Barbell Shrug|Shrug`,
    dumbbell: `
Dumbbell Row|One-Arm Dumbbell Row|Bent-Over One-Arm Row|Bent-Over Dumbbell Row
Chest-Supported Dumbbell Row|Incline Row|Chest-Supported Incline Row
Dumbbell Shrug|Shrug
Dumbbell Deadlift
Renegade Row`,
    cable: `
Lat Pulldown|Pulldown|Wide-Grip Lat Pulldown|Latzug|Tirage vertical|Jalón al pecho|Puxada alta
Seated Cable Row|Cable Row|Seated Row|Seated Cable Row V Grip
Close-Grip Lat Pulldown|V-Bar Pulldown
Underhand Lat Pulldown|Reverse-Grip Lat Pulldown
Single-Arm Lat Pulldown
Straight-Arm Pulldown|Straight-Arm Lat Pulldown|Straight-Arm Cable Pushdown|Cable Pullover
Wide-Grip Cable Row|Seated Wide-Grip Row
Single-Arm Cable Row
Cable Shrug`,
    machine: `
Machine Row|Seated Machine Row|Iso-Lateral Row|Hammer Strength Row
Machine High Row|Iso-Lateral High Row
Machine Lat Pulldown
Machine Pullover
Machine Back Extension
Machine Shrug`,
    'smith-machine': `
Smith Machine Row|Smith Machine Bent-Over Row
Smith Machine Deadlift
Smith Machine Shrug`,
    bodyweight: `
Pull-Up|Klimmzug|Klimmzüge|Tractions|Dominadas
Chin-Up
Neutral-Grip Pull-Up
Wide-Grip Pull-Up|Wide Pull-Up
Inverted Row|Australian Pull-Up
Back Extension|Hyperextension|Back Extension Hyperextension
Scapular Pull-Up`,
    assisted: `
Assisted Pull-Up
Assisted Chin-Up`,
    kettlebell: `
Kettlebell Row|Gorilla Row`,
    band: `
Band Row
Band Lat Pulldown`,
    other: `
Trap Bar Deadlift|Hex Bar Deadlift
T-Bar Row|Landmine Row
Meadows Row`,
  },
  shoulders: {
    barbell: `
Overhead Press|OHP|Military Press|Strict Press|Strict Military Press|Standing Overhead Press|Standing Military Press|Barbell Shoulder Press|Standing Barbell Shoulder Press|Barbell Schulterdrücken|Überkopfdrücken|Développé militaire|Press militar|Desenvolvimento militar|Desenvolvimento com barra
Seated Overhead Press|Seated Military Press|Seated Barbell Shoulder Press
Push Press
Behind-the-Neck Press|BTN Press
Z Press
Upright Row
Barbell Front Raise`,
    dumbbell: `
Dumbbell Shoulder Press|Dumbbell Overhead Press|Dumbbell OHP
Seated Dumbbell Shoulder Press|Seated Dumbbell Press|Seated Dumbbell Overhead Press
Lateral Raise|Side Raise|Lat Raise|Seitheben
Rear Delt Fly|Reverse Fly|Rear Delt Raise|Rear Delt Reverse Fly
Arnold Press
Front Raise
Seated Lateral Raise
Dumbbell Upright Row
Y Raise`,
    cable: `
Face Pull
Cable Lateral Raise|Single-Arm Cable Lateral Raise
Cable Rear Delt Fly|Cable Reverse Fly|Cable Rear Delt Reverse Fly
Cable Front Raise
Cable Upright Row
Cable External Rotation`,
    machine: `
Machine Shoulder Press|Machine Overhead Press|Seated Machine Shoulder Press
Machine Lateral Raise
Reverse Pec Deck|Machine Reverse Fly|Machine Rear Delt Fly|Machine Rear Delt Reverse Fly`,
    'smith-machine': `
Smith Machine Overhead Press|Smith Machine Shoulder Press`,
    kettlebell: `
Kettlebell Press|Kettlebell Shoulder Press|Kettlebell Overhead Press`,
    bodyweight: `
Pike Push-Up
Handstand Push-Up|HSPU`,
    band: `
Band Pull-Apart
Band Face Pull`,
    other: `
Landmine Press
Plate Front Raise`,
  },
};
