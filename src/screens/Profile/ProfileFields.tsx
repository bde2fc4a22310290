import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { DEFAULT_WEIGHT_KG, MAX_NICKNAME_LENGTH } from '../../domain/constants';
import { convertWeight, getWeightRange, WEIGHT_UNITS } from '../../domain/profile';
import { spacing } from '../../theme/metrics';
import type { ProfileForm } from './useProfileForm';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

interface ProfileFieldsProps {
  form: ProfileForm;
  /** `fieldY` is the field's offset in the parent of this component. */
  onFieldFocus: (fieldY: number) => void;
}

export function ProfileFields({ form, onFieldFocus }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const weightInput = useRef<TextInput>(null);
  const [cardY, setCardY] = useState(0);
  const [weightFieldY, setWeightFieldY] = useState(0);
  const { nicknameError, weightUnit: unit } = form;
  const limit = MAX_NICKNAME_LENGTH;
  return (
    <Card style={styles.card} onLayout={({ nativeEvent }) => setCardY(nativeEvent.layout.y)}>
      <View onFocus={() => onFieldFocus(cardY)}>
        <TextField
          testID="profile-nickname"
          label={t('profile.nickname.label')}
          hint={t('profile.nickname.hint', { limit })}
          error={nicknameError ? t(`profile.nickname.${nicknameError}`, { limit }) : undefined}
          value={form.nicknameText}
          onChangeText={form.setNicknameText}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="nickname"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => weightInput.current?.focus()}
        />
      </View>
      <View
        onFocus={() => onFieldFocus(cardY + weightFieldY)}
        onLayout={({ nativeEvent }) => setWeightFieldY(nativeEvent.layout.y)}
      >
        <TextField
          ref={weightInput}
          testID="profile-weight"
          label={t('profile.weight.label')}
          hint={t('profile.weight.hint', { weight: convertWeight(DEFAULT_WEIGHT_KG, unit), unit })}
          error={
            form.hasWeightError
              ? t('profile.weight.outOfRange', { ...getWeightRange(unit), unit })
              : undefined
          }
          value={form.weightText}
          onChangeText={form.setWeightText}
          inputMode="decimal"
          returnKeyType="done"
          accessory={
            <View style={styles.units}>
              <SegmentedControl
                label={t('profile.weight.unit')}
                options={UNIT_OPTIONS}
                value={unit}
                onChange={form.selectWeightUnit}
              />
            </View>
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  units: { width: 112 },
});
