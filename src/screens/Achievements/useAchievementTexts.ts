import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/LanguageContext';
import type { AchievementStatus } from '../../domain/achievementStatus';

interface AchievementTexts {
  name: string;
  description: string;
  /** The unlock date or the progress. */
  caption: string;
  /** The name and the status in full, for screen readers. */
  label: string;
}

/** The texts of a hidden achievement are the same for all of them. */
export function useAchievementTexts(status: AchievementStatus): AchievementTexts {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  if (status.kind === 'hidden') return t('achievements.hidden', { returnObjects: true });

  const { id, threshold } = status.definition;
  const name = t(`achievements.items.${id}.name`);
  const description = t(`achievements.items.${id}.description`);
  if (status.kind === 'unlocked') {
    const date = formatDate(status.unlock.unlockedAt, 'dayMonthYear');
    const label = `${name}, ${t('achievements.unlockedOn', { date })}`;
    return { name, description, caption: date, label };
  }
  const caption = t('achievements.progress', {
    value: formatNumber(status.progress),
    threshold: formatNumber(threshold),
  });
  return { name, description, caption, label: `${name}, ${t('achievements.locked')}, ${caption}` };
}
