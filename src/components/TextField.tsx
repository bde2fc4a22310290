import { type ReactNode, type Ref, useEffect, useEffectEvent, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useFontScale } from '../context/AccessibilityContext';
import { useServices } from '../context/ServicesContext';
import { createStylesHook, usePalette } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { AppText } from './AppText';

const FONT_SIZE = 16;
const MAX_FONT_SCALE = 1.8;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  /** Shown beside the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, accessory, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const fontSize = FONT_SIZE * Math.min(useFontScale(), MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const { accessibility } = useServices();
  const announceError = useEffectEvent(() => accessibility.announce(error ?? ''));
  useEffect(() => {
    if (hasError) announceError();
  }, [hasError]);
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontSize },
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            hasError && styles.invalid,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {(hasError || hint !== undefined) && (
        <AppText
          variant="caption"
          color={hasError ? 'dangerText' : 'textSecondary'}
          role={hasError ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: palette.controlOutline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: palette.surface,
    color: palette.text,
    // Pretendard covers both scripts. Changing the font while typing would end a Hangul composition.
    fontFamily: FONT_FAMILIES.hangul.medium,
  },
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.dangerText },
}));
