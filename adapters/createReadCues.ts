import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import cleanSound from '@/assets/sounds/read-clean.wav';
import flaggedSound from '@/assets/sounds/read-flagged.wav';
import type { ReadCueKind, ReadCues } from '@/types/camera';

const HAPTIC_TYPES = { clean: NotificationFeedbackType.Success, flagged: NotificationFeedbackType.Error };

type Players = Record<ReadCueKind, AudioPlayer>;

async function loadPlayers(): Promise<Players> {
  // A cue honours the silent switch, and does not stop the teacher's music.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return { clean: createAudioPlayer(cleanSound), flagged: createAudioPlayer(flaggedSound) };
}

// The result card carries the same information.
function ignoreFailure(): void {}

export function createReadCues(): ReadCues {
  let playersPromise: Promise<Players> | undefined;

  async function playFromStart(kind: ReadCueKind): Promise<void> {
    playersPromise ??= loadPlayers();
    const player = (await playersPromise)[kind];
    // A player stays at the end of its sound.
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
  }

  return {
    playSound: (kind) => void playFromStart(kind).catch(ignoreFailure),
    vibrate: (kind) => void notificationAsync(HAPTIC_TYPES[kind]).catch(ignoreFailure),
  };
}
