import { type AppData, INITIAL_DATA } from '../domain/appData';
import { toLocalTimestamp } from '../domain/dates';
import { adjustScore, deleteWorkout, setNote } from '../domain/history';
import { selectPersonalRival } from '../domain/rival';
import type { Profile, Settings } from '../domain/schemas';
import type { Score } from '../domain/score';
import type { Services } from '../services/services';
import type { StateStore } from './appState';
import type { Persistence } from './persistence';

export interface ProfileUpdate extends Pick<Profile, 'nickname' | 'weightKg'> {
  /** A base64 JPEG replaces the photo, null removes it and undefined keeps it. */
  photoBase64?: string | null;
}

/**
 * Each action changes the state in memory and then stores it. If storing fails, the change stays
 * in memory and `hasWriteError` offers a retry.
 */
export function createDataActions(store: StateStore, persistence: Persistence, services: Services) {
  function updateData(update: (data: AppData) => AppData) {
    store.setState(({ data }) => ({ data: update(data) }));
    void persistence.save();
  }

  function replaceData(data: AppData) {
    persistence.requestReplacement();
    store.setState({ data, session: null, finishedWorkoutId: null, hasReadError: false });
  }

  /** Runs exclusively, so that no photo cleanup comes between the file and the state that names it. */
  function savePhotoAndApply(
    photoBase64: string | null,
    applyChange: (photoUri: string | null) => void,
  ) {
    return persistence.runExclusive(async () =>
      applyChange(photoBase64 === null ? null : await services.photoStore.savePhoto(photoBase64)),
    );
  }

  return {
    /** Rejects, and changes nothing, if the photo file cannot be written. */
    saveProfile: ({ nickname, weightKg, photoBase64 }: ProfileUpdate) =>
      savePhotoAndApply(photoBase64 ?? null, (newPhotoUri) =>
        updateData((data) => ({
          ...data,
          profile: {
            nickname,
            photoUri: photoBase64 === undefined ? (data.profile?.photoUri ?? null) : newPhotoUri,
            weightKg,
            createdAt: data.profile?.createdAt ?? toLocalTimestamp(services.clock.now()),
          },
        })),
      ),
    updateSettings: (changes: Partial<Settings>) =>
      updateData((data) => ({ ...data, settings: { ...data.settings, ...changes } })),
    /** Null selects the personal best. */
    selectPersonalRival: (targetRounds: number | null) =>
      updateData((data) => ({ ...data, rival: selectPersonalRival(data.rival, targetRounds) })),
    deleteWorkout: (workoutId: string) => updateData((data) => deleteWorkout(data, workoutId)),
    adjustScore: (workoutId: string, score: Score) =>
      updateData((data) => adjustScore(data, workoutId, score)),
    setNote: (workoutId: string, note: string) =>
      updateData((data) => setNote(data, workoutId, note)),

    /**
     * Replaces everything with `data` and the base64 JPEG `photoBase64`, and resolves to whether
     * that was stored. Rejects, and changes nothing, if the photo file cannot be written.
     */
    restoreData: async (data: AppData, photoBase64: string | null): Promise<boolean> => {
      await savePhotoAndApply(data.profile ? photoBase64 : null, (photoUri) =>
        replaceData({ ...data, profile: data.profile && { ...data.profile, photoUri } }),
      );
      return persistence.save();
    },
    /** Resolves to whether everything was removed. */
    deleteAllData: (): Promise<boolean> => {
      replaceData(INITIAL_DATA);
      return persistence.save();
    },
  };
}
