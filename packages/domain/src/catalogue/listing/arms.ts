import type { Listing } from './format';

export const ARMS: Listing = {
  biceps: {
    barbell: `
Barbell Curl|Biceps Curl|Langhantelcurl|Curl de bíceps con barra|Rosca direta
Drag Curl`,
    dumbbell: `
Dumbbell Curl|Biceps Curl
Hammer Curl
Incline Dumbbell Curl|Incline Curl|Seated Incline Curl
Concentration Curl
Dumbbell Preacher Curl
Cross-Body Hammer Curl
Spider Curl
Zottman Curl`,
    cable: `
Cable Curl|Biceps Curl
Cable Hammer Curl|Rope Curl
Bayesian Curl|Behind-the-Back Cable Curl
Overhead Cable Curl`,
    machine: `
Machine Curl|Biceps Curl
Machine Preacher Curl`,
    band: `
Band Curl|Biceps Curl`,
    other: `
EZ-Bar Curl|EZ-Bar Biceps Curl
Preacher Curl|EZ-Bar Preacher Curl|Barbell Preacher Curl|Scott Curl`,
  },
  triceps: {
    cable: `
Triceps Pushdown|Pushdown|Triceps Pressdown|Triceps Pushdown Straight Bar|Cable Triceps Extension
Rope Pushdown|Triceps Rope Pushdown
Overhead Cable Triceps Extension
Single-Arm Triceps Pushdown
Cable Triceps Kickback`,
    barbell: `
Close-Grip Bench Press|CGBP|Enges Bankdrücken|Développé couché prise serrée|Press de banca agarre cerrado|Supino fechado
Skull Crusher|Lying Triceps Extension|EZ-Bar Skull Crusher
JM Press`,
    dumbbell: `
Overhead Dumbbell Triceps Extension|Dumbbell Triceps Extension|French Press
Dumbbell Skull Crusher|Lying Dumbbell Triceps Extension
Triceps Kickback
Tate Press`,
    machine: `
Machine Triceps Extension
Machine Dip|Seated Dip`,
    bodyweight: `
Triceps Dip|Parallel Bar Triceps Dip
Bench Dip
Diamond Push-Up|Close-Grip Push-Up`,
    band: `
Band Pushdown`,
  },
  forearms: {
    barbell: `
Wrist Curl
Reverse Wrist Curl
Reverse Curl`,
    dumbbell: `
Dumbbell Wrist Curl|Seated Palms-Up Wrist Curl
Dumbbell Reverse Curl`,
  },
};
