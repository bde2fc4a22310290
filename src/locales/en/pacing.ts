/** `count` is the number of rounds in each half. */
export const pacing = {
  title: { faster: 'Strong finish', even: 'Even pace', slower: 'Fast start' },
  faster_one:
    'Round {{second}} took {{secondTime}}, {{seconds}}\u00A0s faster than round {{first}}.',
  faster_other:
    'Rounds {{second}} averaged {{secondTime}}, {{seconds}}\u00A0s faster than rounds {{first}}.',
  slower_one:
    'Round {{second}} took {{secondTime}}, {{seconds}}\u00A0s slower than round {{first}}.',
  slower_other:
    'Rounds {{second}} averaged {{secondTime}}, {{seconds}}\u00A0s slower than rounds {{first}}.',
  even_one: 'Round {{first}} took {{firstTime}} and round {{second}} took {{secondTime}}.',
  even_other:
    'Rounds {{first}} averaged {{firstTime}} and rounds {{second}} averaged {{secondTime}}.',
};
