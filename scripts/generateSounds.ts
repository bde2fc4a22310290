import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import type { SoundName } from '../src/services/sound';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const PEAK_SAMPLE = 0.9 * 32_767;
const ATTACK_SEC = 0.006;
const RELEASE_SEC = 0.05;
/** Overtones carry a tone through gym music on a phone speaker. */
const HARMONIC_GAINS = [0.72, 0.18, 0.1];

const [G4, A4, C5, D5, E5, G5, A5, C6, E6] = [
  392, 440, 523, 587, 659, 784, 880, 1047, 1319,
] as const;
const SILENCE = 0;

type Note = readonly [frequencyHz: number, durationSec: number];

const SOUNDS: Record<SoundName, Note[]> = {
  tick: [[A5, 0.14]],
  start: [[E6, 0.6]],
  halfway: [
    [G5, 0.22],
    [SILENCE, 0.08],
    [G5, 0.22],
  ],
  clutch: [
    [A5, 0.12],
    [E6, 0.12],
    [A5, 0.12],
    [E6, 0.12],
    [A5, 0.12],
    [E6, 0.3],
  ],
  timeUp: [[E6, 0.85]],
  ahead: [
    [E5, 0.1],
    [A5, 0.1],
    [E6, 0.18],
  ],
  behind: [
    [A5, 0.1],
    [E5, 0.1],
    [A4, 0.2],
  ],
  win: [
    [C5, 0.13],
    [E5, 0.13],
    [G5, 0.13],
    [C6, 0.26],
    [G5, 0.13],
    [C6, 0.55],
  ],
  tie: [
    [D5, 0.2],
    [G5, 0.2],
    [D5, 0.2],
    [G5, 0.4],
  ],
  chase: [
    [E5, 0.2],
    [C5, 0.2],
    [G4, 0.2],
    [C5, 0.4],
  ],
};

function synthesizeNote([frequencyHz, durationSec]: Note): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeSec / ATTACK_SEC, (durationSec - timeSec) / RELEASE_SEC);
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const amplitude = HARMONIC_GAINS.reduce(
      (sum, gain, index) => sum + gain * Math.sin(phase * (index + 1)),
      0,
    );
    return Math.round(PEAK_SAMPLE * envelope * amplitude);
  });
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesizeNote));
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, file.toBuffer());
}
