import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { AudioWaveform } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { makeStyles } from '../../components/theme';
import { useApp } from '../../hooks/useApp';
import { useCatalog, usePackView } from '../../hooks/useCatalog';
import type { ScreenProps } from '../routes';
import { Deleted } from './Deleted';
import { Editor } from './Editor';
import { PackPane } from './PackPane';
import { useArrangement } from './useArrangement';
import { useSelect } from './useSelect';

const NO_WAVETABLES = (
  <EmptyState
    icon={AudioWaveform}
    title="No wavetables yet"
    message="Start with a sine, then stack and modulate layers on it."
  />
);

/** Pack Detail and the three editor screens: one at a time on a phone, side by side when wide. */
export function WorkbenchScreen({ navigation, route }: ScreenProps<'Pack'>) {
  const styles = useStyles();
  const { player } = useApp();
  const select = useSelect();
  const focused = useIsFocused();
  const arrangement = useArrangement();
  const wide = arrangement === 'wide';

  const { wavetableId } = route.params;
  // An open wavetable that is moved to another pack takes the screen along.
  const homeId = useCatalog(catalog => catalog.liveWavetable(wavetableId)?.packId);
  const packId = homeId ?? route.params.packId;
  const view = usePackView(packId);

  const idToOpen = wide && focused && !wavetableId ? view?.entries[0]?.id : undefined;
  useEffect(() => {
    if (idToOpen) navigation.setParams({ wavetableId: idToOpen });
  }, [navigation, idToOpen]);

  useLayoutEffect(() => {
    if (focused) player.select(wavetableId ?? null);
  }, [player, focused, wavetableId]);

  if (!view) {
    return (
      <Screen>
        <Deleted id={packId} noun="pack" back={{ to: 'Packs', onPress: navigation.popToTop }} />
      </Screen>
    );
  }

  const back = wide ? undefined : { to: view.pack.name, onPress: () => select({ packId }) };
  const editor =
    wavetableId &&
    (homeId ? (
      <Editor
        selection={{ ...route.params, packId, wavetableId }}
        view={view}
        arrangement={arrangement}
      />
    ) : (
      <Deleted id={wavetableId} noun="wavetable" back={back} />
    ));

  if (!wide)
    return (
      <Screen spread={Boolean(editor)}>
        {editor || <PackPane view={view} whenEmpty={NO_WAVETABLES} />}
      </Screen>
    );
  return (
    <Screen spread>
      <View style={styles.sidebar}>
        <PackPane view={view} selectedId={wavetableId} />
      </View>
      {editor || NO_WAVETABLES}
    </Screen>
  );
}

const useStyles = makeStyles(theme => ({
  sidebar: {
    width: '24%',
    minWidth: 280,
    maxWidth: 360,
    borderRightWidth: 1,
    borderColor: theme.line,
  },
}));
