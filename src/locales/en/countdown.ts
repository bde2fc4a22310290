export const countdown = {
  title: 'Get to the bar',
  startsIn_one: 'Starts in {{count}} second',
  startsIn_other: 'Starts in {{count}} seconds',
  best: 'best {{score}}',
  winningPace: '{{pace}} per round to win',
  safety: 'Train within your ability.\nStop if you feel pain or dizziness.',
};
