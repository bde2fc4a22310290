import { useState } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import { type AppData, INITIAL_DATA } from '../../src/domain/appData';
import type { Services } from '../../src/services/services';
import type { PreviewControls } from '../browser/createBrowserServices';
import { createSampleData, type SampleName, SAMPLES } from '../samples/sampleHistories';
import { storeData } from '../samples/storeData';

const SKIP_OPTIONS = [
  { label: 'Skip 10 s', seconds: 10 },
  { label: 'Skip 90 s', seconds: 90 },
  { label: 'Skip 5 min', seconds: 300 },
  { label: 'Skip 19 min', seconds: 1140 },
];

const SAMPLE_OPTIONS: { label: string; name: SampleName }[] = [
  { label: 'Load a beginner', name: 'beginner' },
  { label: 'Load a regular', name: 'regular' },
  { label: 'Load ten years', name: 'tenYears' },
];

function PanelButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

function PanelSwitch({ label, onChange }: { label: string; onChange: (isOn: boolean) => void }) {
  const [isOn, setIsOn] = useState(false);
  const handleChange = (value: boolean) => {
    setIsOn(value);
    onChange(value);
  };
  return (
    <View style={styles.switchRow}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={isOn} onValueChange={handleChange} />
    </View>
  );
}

interface DevPanelProps {
  services: Services;
  controls: PreviewControls;
  onRestart: () => void;
  onRotate: (isLandscape: boolean) => void;
}

export function DevPanel({ services, controls, onRestart, onRotate }: DevPanelProps) {
  const loadData = (data: AppData) => {
    controls.resetClock();
    void storeData(services, data).then(onRestart);
  };
  return (
    <View style={styles.panel}>
      <Text style={styles.heading}>Clock</Text>
      {SKIP_OPTIONS.map(({ label, seconds }) => (
        <PanelButton key={label} label={label} onPress={() => controls.skipAhead(seconds)} />
      ))}
      <Text style={styles.heading}>Data</Text>
      {SAMPLE_OPTIONS.map(({ label, name }) => (
        <PanelButton
          key={name}
          label={label}
          onPress={() => loadData(createSampleData(SAMPLES[name], Date.now()))}
        />
      ))}
      <PanelButton label="Fresh install" onPress={() => loadData(INITIAL_DATA)} />
      <Text style={styles.heading}>Device</Text>
      <PanelButton label="Relaunch" onPress={onRestart} />
      <PanelSwitch label="Fail writes" onChange={controls.setWritesFailing} />
      <PanelSwitch label="200% text" onChange={(isOn) => controls.setFontScale(isOn ? 2 : 1)} />
      <PanelSwitch label="Landscape" onChange={onRotate} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 180, gap: 6 },
  heading: { marginTop: 12, color: '#CBD5E1', fontSize: 12, fontWeight: '700' },
  text: { color: '#F8FAFC', fontSize: 14 },
  button: {
    paddingVertical: 9,
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#1E293B',
  },
  pressed: { opacity: 0.6 },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
});
