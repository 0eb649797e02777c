import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNav } from './routes';

/** Actions that end a sheet. Once one has run, the sheet is on its way out and ignores the rest. */
export function useSheet() {
  const navigation = useNav();

  const whileOpen =
    <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    (...args: Args) => {
      if (navigation.isFocused()) action(...args);
    };

  const closing = <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    whileOpen((...args: Args) => {
      navigation.goBack();
      action(...args);
    });

  return { whileOpen, closing, close: whileOpen(() => navigation.goBack()) };
}

/** Rendered in place of a sheet whose subject is gone, as after a delete on another device. */
export function Dismiss() {
  const navigation = useNav();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && navigation.isFocused()) navigation.goBack();
  }, [focused, navigation]);
  return null;
}
