export const share = {
  title: 'Share card',
  action: 'Share',
  format: '20-minute AMRAP',
  calories: '{{calories}} kcal',
  estimated: 'estimated',
  estimatedWithDefaultWeight: 'estimated (default weight)',
  showPhoto: 'Show my photo',
  noPhoto: 'Your profile has no photo',
  showCalories: 'Show calories',
  caloriesHint: 'They can reveal your weight',
  failed: 'The card couldn’t be shared. Try again.',
};
