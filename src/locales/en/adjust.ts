export const adjust = {
  title: 'Adjust score',
  rounds: 'Rounds',
  partialReps: 'Extra reps',
  hint: 'Extra reps are the reps of your unfinished round. Only full rounds decide the result.',
  endedEarly: 'Ended early, so always a Chase',
};
