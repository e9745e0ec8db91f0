import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once condition holds and the screen is focused, as when its record was deleted. */
export function useGoBackWhen(condition: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (condition && isFocused && navigation.isFocused()) navigation.goBack();
  }, [condition, isFocused, navigation]);
}
