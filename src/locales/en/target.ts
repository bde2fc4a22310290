export const target = {
  title: 'Set target',
  rounds: 'Target rounds',
  aboveBest_one: '{{count}} round above your best',
  aboveBest_other: '{{count}} rounds above your best',
  equalToBest: 'Level with your best',
  rangeStart: 'Best {{rounds}}',
  pace: 'per round to win',
  roundsToWin: 'rounds to win',
  repsToWin: 'reps in 20 minutes',
  hint: 'Your target becomes your rival until you change it.',
  currentRival: 'Current rival: {{name}} · {{rounds}}',
  raceBest: 'Race my best',
  unlocked: {
    title: 'Rival unlocked',
    message:
      'You beat the Beast. Your new rival is your own best: {{rounds}}. Race it, or set a higher target.',
    later: 'Later',
  },
};
