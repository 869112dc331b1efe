import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen, for the first screen of the app when a link opened this one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) return navigation.goBack();
    navigation.dispatch(({ routeNames }) =>
      CommonActions.reset({ routes: routeNames.slice(0, 1).map(name => ({ name })) }),
    );
  }, [navigation]);
}
