import { type PropsWithChildren, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PaletteContext } from '../context/ThemeContext';
import type { RivalMode } from '../domain/schemas';
import type { Trainee } from '../hooks/useTrainee';
import { artColors } from '../theme/artColors';
import { darkPalette } from '../theme/palettes';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Beast } from './art/Beast';

const INITIAL_GRADIENT = [artColors.orangePale, artColors.orange] as const;

interface AvatarRingProps {
  size: number;
  color: string;
  fill: string;
}

function AvatarRing({ size, color, fill, children }: PropsWithChildren<AvatarRingProps>) {
  const ringStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    padding: Math.max(2, Math.round(size * 0.055)),
    backgroundColor: color,
  };
  return (
    <View style={ringStyle} aria-hidden>
      <View style={[styles.disc, { borderRadius: size / 2, backgroundColor: fill }]}>
        <PaletteContext value={darkPalette}>{children}</PaletteContext>
      </View>
    </View>
  );
}

interface TraineeAvatarProps extends Trainee {
  size: number;
  /** Called when the photo has loaded or has failed to. */
  onPhotoSettled?: () => void;
}

/** The photo, or the nickname's initial when there is none or it cannot be loaded. */
export function TraineeAvatar({ nickname, photoUri, size, onPhotoSettled }: TraineeAvatarProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [initial] = nickname.trim();
  return (
    <AvatarRing size={size} color={artColors.orangeRing} fill={artColors.orangeLight}>
      <GradientFill colors={INITIAL_GRADIENT} />
      {photoUri !== null && photoUri !== failedUri ? (
        <Image
          testID="trainee-photo"
          source={{ uri: photoUri }}
          fadeDuration={0}
          onLoad={onPhotoSettled}
          onError={() => {
            setFailedUri(photoUri);
            onPhotoSettled?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : initial === undefined ? (
        <Icon name="person" size={size * 0.42} color="onAccent" />
      ) : (
        <AppText variant="title" size={size * 0.38} maxScale={1} color="onAccent">
          {initial.toUpperCase()}
        </AppText>
      )}
    </AvatarRing>
  );
}

export function RivalAvatar({ mode, size }: { mode: RivalMode; size: number }) {
  return (
    <AvatarRing size={size} color={artColors.blueRing} fill={artColors.navy}>
      {mode === 'beast' ? (
        <Beast size={size * 0.7} />
      ) : (
        <Icon name={mode === 'best' ? 'ribbon' : 'flag'} size={size * 0.44} color="rival" />
      )}
    </AvatarRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
