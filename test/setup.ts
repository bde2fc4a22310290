import { configureGlobal } from 'fast-check';

// Hermes implements only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name);
}

configureGlobal({ seed: 20_270_110 });
