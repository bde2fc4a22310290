import type { Slug } from 'react-native-body-highlighter';
import type { MovementId } from '../../domain/constants';

const AREA_MUSCLES = {
  back: ['upper-back'],
  biceps: ['biceps'],
  chest: ['chest'],
  shoulders: ['deltoids'],
  triceps: ['triceps'],
  legs: ['quadriceps', 'hamstring', 'adductors', 'calves'],
  glutes: ['gluteal'],
} satisfies Record<string, Slug[]>;

export const TARGET_AREAS: Record<MovementId, (keyof typeof AREA_MUSCLES)[]> = {
  pullUps: ['back', 'biceps'],
  pushUps: ['chest', 'shoulders', 'triceps'],
  squats: ['legs', 'glutes'],
};

export function getTargetMuscles(movement: MovementId): Slug[] {
  return TARGET_AREAS[movement].flatMap((area) => AREA_MUSCLES[area]);
}
