import type { Listing } from './format';

export const WHOLE_BODY: Listing = {
  core: {
    bodyweight: `
Crunch|Ab Crunch
Sit-Up
Hanging Leg Raise
Hanging Knee Raise
Lying Leg Raise|Flat Leg Raise
Ab Wheel Rollout|Ab Wheel
Russian Twist
Bicycle Crunch
Reverse Crunch
Decline Sit-Up|Decline Crunch
Toes-to-Bar|T2B
V-Up
Dead Bug
Dragon Flag`,
    cable: `
Cable Crunch|Kneeling Ab Crunch
Cable Woodchop|Cable Twist
Pallof Press`,
    machine: `
Machine Crunch|Ab Machine
Torso Rotation`,
    dumbbell: `
Side Bend`,
  },
  'full-body': {
    barbell: `
Power Clean
Clean|Squat Clean
Hang Clean
Clean and Jerk|C&J
Clean and Press
Clean Pull
Snatch
Power Snatch
Hang Snatch
Split Jerk
Push Jerk
Thruster`,
    dumbbell: `
Dumbbell Snatch
Dumbbell Thruster`,
    kettlebell: `
Kettlebell Swing
Kettlebell Clean
Kettlebell Snatch
Turkish Get-Up|TGU`,
    bodyweight: `
Burpee
Muscle-Up`,
    other: `
Wall Ball
Ball Slam|Medicine Ball Slam`,
  },
};
