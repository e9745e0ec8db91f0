import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { createReadCues } from '../createReadCues';

jest.mock('@/assets/sounds/read-clean.wav', () => 'clean');
jest.mock('@/assets/sounds/read-flagged.wav', () => 'flagged');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));

test('plays each kind of sound from its start, also when it repeats', async () => {
  const plays = [];
  createAudioPlayer.mockImplementation((source) => ({
    currentTime: 0,
    async seekTo(seconds) {
      this.currentTime = seconds;
    },
    play() {
      plays.push(`${source} from ${this.currentTime}`);
      this.currentTime = 0.2;
    },
  }));
  const readCues = createReadCues();

  ['clean', 'flagged', 'clean'].forEach(readCues.playSound);

  await waitFor(() => expect(plays).toEqual(['clean from 0', 'flagged from 0', 'clean from 0']));
});

test('vibrates differently for a flagged read', () => {
  ['clean', 'flagged'].forEach(createReadCues().vibrate);

  expect(notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});
