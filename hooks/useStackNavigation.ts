import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParamList } from '@/types/navigation';

/** For tab screens and components. Stack screens receive the same object through ScreenProps. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
