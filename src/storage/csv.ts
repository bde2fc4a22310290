import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';
import { getDayKey, getLocalTime } from '../domain/dates';
import { convertWeight, type WeightUnit } from '../domain/profile';
import type { Workout } from '../domain/schemas';
import { getTotalReps } from '../domain/score';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses text of several lines, and the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

type Column = [header: string, getCell: (workout: Workout) => string | number];

function createColumns(weightUnit: WeightUnit, t: TFunction): Column[] {
  // Translated once, not for each of up to 20,000 rows.
  const verdictNames = t('common.verdict', { returnObjects: true });
  const rivalNames = t('common.rivalName', { returnObjects: true });
  const labels = t('backup.csv', { returnObjects: true, unit: weightUnit });
  const formatFlag = (isSet = false) => (isSet ? labels.yes : labels.no);
  return [
    [labels.date, ({ startedAt }) => getDayKey(startedAt)],
    [labels.startTime, ({ startedAt }) => getLocalTime(startedAt)],
    [labels.rounds, ({ rounds }) => rounds],
    [labels.partialReps, ({ partialReps }) => partialReps],
    [labels.totalReps, getTotalReps],
    [labels.verdict, ({ verdict }) => verdictNames[verdict]],
    [labels.rival, ({ rivalMode }) => rivalNames[rivalMode]],
    [labels.rivalRounds, ({ rivalRounds }) => rivalRounds],
    [labels.duration, ({ durationSec }) => Math.round(durationSec)],
    [labels.paused, ({ pausedSec = 0 }) => Math.round(pausedSec)],
    [labels.endedEarly, ({ completed }) => formatFlag(!completed)],
    [labels.adjusted, ({ adjusted }) => formatFlag(adjusted)],
    [labels.calories, ({ calories }) => calories],
    [labels.weight, ({ weightUsedKg }) => convertWeight(weightUsedKg, weightUnit)],
    [labels.defaultWeight, ({ usedDefaultWeight }) => formatFlag(usedDefaultWeight)],
    [labels.roundTimes, ({ roundTimes }) => roundTimes.map(Math.round).join(' | ')],
    [labels.note, ({ note = '' }) => note],
  ];
}

/** One row a workout, in the order of `workouts` and the language of `t`. */
export function serializeCsv(
  workouts: readonly Workout[],
  weightUnit: WeightUnit,
  t: TFunction,
): string {
  const columns = createColumns(weightUnit, t);
  const table = {
    fields: columns.map(([header]) => header),
    data: workouts.map((workout) => columns.map(([, getCell]) => getCell(workout))),
  };
  return BYTE_ORDER_MARK + unparse(table, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
}
