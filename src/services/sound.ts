import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import ahead from '../../assets/sounds/ahead.wav';
import behind from '../../assets/sounds/behind.wav';
import chase from '../../assets/sounds/chase.wav';
import clutch from '../../assets/sounds/clutch.wav';
import halfway from '../../assets/sounds/halfway.wav';
import start from '../../assets/sounds/start.wav';
import tick from '../../assets/sounds/tick.wav';
import tie from '../../assets/sounds/tie.wav';
import timeUp from '../../assets/sounds/timeUp.wav';
import win from '../../assets/sounds/win.wav';
import { runBestEffort } from './bestEffort';

const SOURCES = { tick, start, halfway, clutch, timeUp, ahead, behind, win, tie, chase };

export type SoundName = keyof typeof SOURCES;

export interface SoundService {
  /** Loads every sound, so that the first playback of each is on time. */
  preloadSounds: () => void;
  playSound: (name: SoundName) => void;
}

async function createPlayers(): Promise<Map<string, AudioPlayer>> {
  // By default Android pauses other music and iOS obeys the silent switch.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  const players = new Map(
    Object.entries(SOURCES).map(([name, source]) => [name, createAudioPlayer(source)]),
  );
  // A player that the background interrupted would resume on return.
  AppState.addEventListener('change', () => players.forEach((player) => player.pause()));
  return players;
}

export function createSoundService(): SoundService {
  let playersPromise: ReturnType<typeof createPlayers> | undefined;
  const getPlayers = () => (playersPromise ??= createPlayers());

  async function playFromStart(name: SoundName) {
    const player = (await getPlayers()).get(name);
    await player?.seekTo(0);
    player?.play();
  }

  return {
    preloadSounds: () => runBestEffort(getPlayers()),
    playSound: (name) => runBestEffort(playFromStart(name)),
  };
}
