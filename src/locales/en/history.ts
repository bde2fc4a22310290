export const history = {
  hasNote: 'has a note',
  empty: {
    title: 'No workouts yet',
    hint: 'Every race is kept here, round by round.',
  },
  delete: {
    title: 'Delete this workout?',
    message: '{{score}} on {{date}}. This can’t be undone. You keep your achievements.',
    bestWarning: 'This workout is your personal best.',
    done: 'Workout deleted',
  },
};
