import { useState } from 'react';
import { useAppActions, useAppData } from '../../context/AppDataContext';
import { getWeightText, parseNickname, parseWeight, type WeightUnit } from '../../domain/profile';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePhotoDraft } from './usePhotoDraft';

export function useProfileForm() {
  const actions = useAppActions();
  const profile = useAppData('profile');
  const savedUnit = useAppData('settings').weightUnit;
  const savedNickname = profile?.nickname ?? '';
  const savedWeightKg = profile?.weightKg ?? null;

  const [typedNickname, setNicknameText] = useState<string | null>(null);
  const [weightUnit, setWeightUnit] = useState(savedUnit);
  const [weightText, setWeightText] = useState(getWeightText(savedWeightKg, savedUnit));
  const [hasSaveError, setHasSaveError] = useState(false);
  const { runningTask, startTask } = useExclusiveTask<'save'>();
  const photo = usePhotoDraft();

  const nicknameText = typedNickname ?? savedNickname;
  const nickname = parseNickname(nicknameText);
  const weight = parseWeight(weightText, weightUnit, savedWeightKg);
  const isWeightEdited = weightText !== getWeightText(savedWeightKg, weightUnit);
  const canSave = nickname.isValid && weight.isValid && !photo.isLoading;

  /** Converts the saved weight, and keeps a typed number: it was meant in the unit now chosen. */
  function selectWeightUnit(unit: WeightUnit) {
    if (!isWeightEdited) setWeightText(getWeightText(savedWeightKg, unit));
    setWeightUnit(unit);
  }

  function saveProfile(onSaved: () => void) {
    if (!canSave) return;
    startTask('save', async () => {
      setHasSaveError(false);
      try {
        await actions.saveProfile({
          nickname: nickname.value,
          weightKg: weight.value,
          photoBase64: photo.base64,
        });
      } catch {
        setHasSaveError(true);
        return;
      }
      if (weightUnit !== savedUnit) actions.updateSettings({ weightUnit });
      onSaved();
    });
  }

  return {
    nicknameText,
    setNicknameText,
    nicknameError: typedNickname === null || nickname.isValid ? null : nickname.error,
    weightText,
    setWeightText,
    hasWeightError: !weight.isValid,
    weightUnit,
    selectWeightUnit,
    photo,
    isEdited:
      nicknameText !== savedNickname ||
      isWeightEdited ||
      weightUnit !== savedUnit ||
      photo.base64 !== undefined,
    canSave,
    isSaving: runningTask !== null,
    hasSaveError,
    saveProfile,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
