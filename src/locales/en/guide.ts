export const guide = {
  progress: 'Movement {{number}} of {{total}}',
  restore: 'Restore a backup',
  next: 'Next movement',
  previous: 'Previous movement',
  done: 'Done',
  worksYour: 'Works your',
  area: {
    back: 'Back',
    biceps: 'Biceps',
    chest: 'Chest',
    shoulders: 'Shoulders',
    triceps: 'Triceps',
    legs: 'Legs',
    glutes: 'Glutes',
  },
  standard: {
    pullUps: 'Hang with straight arms, then pull until your chin clears the bar.',
    pushUps: 'Keep your body straight, lower your chest to the floor, then lock your arms.',
    squats: 'Sit until your hips are below your knees, then stand up fully.',
  },
  easier: {
    pullUps: 'Not there yet? Use a band, or jump up and lower slowly.',
    pushUps: 'Not there yet? Drop to your knees, or put your hands on a bench.',
    squats: 'Not there yet? Squat to a box or a chair.',
  },
};
