export const adjust = {
  title: 'Adjust score',
  rounds: 'Rounds',
  partialReps: 'Extra reps',
  hint: 'Extra reps are those of the round you didn’t finish. Whole rounds decide the verdict.',
  endedEarly: 'Ended early, so always a Chase',
};
