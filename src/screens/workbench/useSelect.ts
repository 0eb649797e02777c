import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useNav, type Selection } from '../routes';
import { useArrangement } from './useArrangement';

const depthOf = (selection: Selection) => Object.values(selection).filter(Boolean).length;

/**
 * Moves to any level of a pack, and closes any sheet. On a phone each level is a screen of its own,
 * so that the system's back swipe works. When wide, one screen shows them all and stays in place.
 */
export function useSelect() {
  const navigation = useNav();
  const wide = useArrangement() === 'wide';

  return useCallback(
    (params: Selection) =>
      navigation.dispatch(state => {
        const levels = state.routes.filter(({ name }) => name === 'Pack');
        const below = wide
          ? []
          : levels.filter(level => depthOf(level.params as Selection) < depthOf(params));
        const reused = wide ? levels.at(-1) : levels[below.length];
        const routes = [state.routes[0], ...below, { ...reused, name: 'Pack', params }];
        return CommonActions.reset({
          index: routes.length - 1,
          routes: routes.map(route => ({ ...route, state: undefined })),
        });
      }),
    [navigation, wide],
  );
}
