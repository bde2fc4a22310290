import { useMemo } from 'react';
import { useAppData } from '../context/AppDataContext';
import { useServices } from '../context/ServicesContext';

export interface Trainee {
  nickname: string;
  /** An absolute URI that an Image can load. */
  photoUri: string | null;
}

export function useTrainee(): Trainee {
  const profile = useAppData('profile');
  const { photoStore } = useServices();
  return useMemo(
    () => ({
      nickname: profile?.nickname ?? '',
      photoUri: profile?.photoUri ? photoStore.getPhotoUri(profile.photoUri) : null,
    }),
    [profile, photoStore],
  );
}
