import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { usePalette } from '../../context/ThemeContext';
import type { MovementId } from '../../domain/constants';
import { spacing } from '../../theme/metrics';
import { getTargetMuscles } from './targetAreas';

/** The height of Body at a scale of 1. */
const BODY_HEIGHT = 400;
const SIDES = ['front', 'back'] as const;

/** Each part needs a colour: Body's built-in dark grey takes precedence over `defaultFill`. */
const BODY_PARTS: Slug[] = [
  'abs',
  'adductors',
  'ankles',
  'biceps',
  'calves',
  'chest',
  'deltoids',
  'feet',
  'forearm',
  'gluteal',
  'hair',
  'hamstring',
  'hands',
  'head',
  'knees',
  'lower-back',
  'neck',
  'obliques',
  'quadriceps',
  'tibialis',
  'trapezius',
  'triceps',
  'upper-back',
];

/** Decorative: the chips beside it name the areas. It takes no touches, so swipes pass through. */
export const MuscleMap = memo(function MuscleMap({
  movement,
  height,
}: {
  movement: MovementId;
  height: number;
}) {
  const palette = usePalette();
  const targetMuscles = getTargetMuscles(movement);
  const parts = BODY_PARTS.map((slug) => ({
    slug,
    color: targetMuscles.includes(slug) ? palette.accent : palette.inactiveMuscle,
  }));
  return (
    <View aria-hidden style={styles.map}>
      {SIDES.map((side) => (
        <Body key={side} side={side} data={parts} scale={height / BODY_HEIGHT} border="none" />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'none' },
});
