import { useTranslation } from 'react-i18next';
import type { Verdict } from '../domain/schemas';
import type { Tone } from '../theme/palettes';
import { Chip } from './Chip';

const VERDICT_TONES: Record<Verdict, Tone> = { win: 'success', tie: 'gold', chase: 'rival' };

export function VerdictChip({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  return <Chip label={t(`common.verdict.${verdict}`)} tone={VERDICT_TONES[verdict]} />;
}
