import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { getClockCue, getRoundCue, getUnclampedElapsedMs, hasLoggedRound } from '../../domain/cues';
import { getSessionGap } from '../../domain/gauge';
import type { Session } from '../../domain/schemas';
import { isClutch, summarizeTaps } from '../../domain/session';
import { useFeedback } from '../../hooks/useFeedback';
import { useScoreLabel } from '../../hooks/useScoreLabel';
import { formatGap, formatSplitComparison } from './gaugeTexts';
import { useBestRoundTimes } from './useBestRoundTimes';

/**
 * Plays the session's sounds, haptics and announcements. It subscribes to the store because the
 * update that ends the session unmounts the screen, so no render would see the time run out.
 */
export function useSessionCues(): void {
  const { t } = useTranslation();
  const { store } = useAppStore();
  const { accessibility, clock, sound } = useServices();
  const feedback = useFeedback();
  const getScoreLabel = useScoreLabel();
  const bestRoundTimes = useBestRoundTimes();

  function announceRound(session: Session) {
    const summary = summarizeTaps(session.taps);
    const sentences = [getScoreLabel(summary), formatGap(t, getSessionGap(session))];
    if (session.rivalMode === 'best' && bestRoundTimes) {
      sentences.push(formatSplitComparison(t, summary.roundTimes, bestRoundTimes));
    }
    accessibility.announce(sentences.join('. '));
  }

  const handleSessionChange = useEffectEvent((previous: Session, current: Session | null) => {
    const elapsedMs = current?.elapsedMs ?? getUnclampedElapsedMs(previous, clock.now());
    const clockCue = getClockCue(previous.elapsedMs, elapsedMs);
    if (clockCue) feedback.playSound(clockCue);

    if (!current || !hasLoggedRound(previous, current)) return;
    feedback.playSound(getRoundCue(current));
    if (isClutch(current)) feedback.playHaptic('heavy');
    // Deferred, so that building the sentences does not delay the tap's render.
    setTimeout(() => announceRound(current), 0);
  });

  useEffect(() => {
    // A session that resumes after a restart has had no countdown to load the sounds.
    sound.preloadSounds();
    return store.subscribe(({ session }, { session: previous }) => {
      if (previous && session !== previous) handleSessionChange(previous, session);
    });
  }, [sound, store]);
}
