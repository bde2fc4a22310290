export const common = {
  appName: 'Outround',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  start: 'Start',
  versus: 'VS',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  endedEarly: 'Ended early',
  rounds_one: '{{count}} round',
  rounds_other: '{{count}} rounds',
  reps_one: '{{count}} rep',
  reps_other: '{{count}} reps',
  scoreWithReps: '{{rounds}} plus {{reps}}',
  verdict: { win: 'Win', tie: 'Tie', chase: 'Chase' },
  rivalName: { beast: 'The Beast', best: 'Personal rival', target: 'My target' },
  versusRival: { beast: 'vs the Beast', best: 'vs my best', target: 'vs my target' },
  movement: { pullUps: 'Pull-ups', pushUps: 'Push-ups', squats: 'Squats' },
  movementReps: { pullUps: '5 pull-ups', pushUps: '10 push-ups', squats: '15 squats' },
  calories: {
    estimated: 'estimated kcal',
    defaultWeight: 'kcal estimate (default weight)',
  },
  averageRound: 'average round',
  safety: {
    title: 'Train safely',
    notice:
      'Outround is a fitness challenge, not medical advice. Train within your ability, and stop if you feel pain or dizziness. Calories are estimates, not medical measurements.',
  },
  sharingUnavailable: 'Sharing isn’t available on this device.',
  tabs: {
    History: 'History',
    Stats: 'Stats',
    Home: 'Home',
    Achievements: 'Achievements',
    Settings: 'Settings',
  },
  historyFull: {
    title: 'Your history is full',
    message:
      'Outround keeps up to {{limit}} workouts. Back up, then delete a workout to start a new one.',
  },
  storage: {
    readError: 'Some saved data couldn’t be read. It has been left untouched.',
    writeError:
      'Your latest changes aren’t saved yet. Keep the app open, free some space and retry.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your workouts are safe, and a race in progress is still running.',
    action: 'Back to Outround',
  },
};
