import { useStore } from 'zustand';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ArchiveRestore, FileDown, Sparkles } from '../../components/icons';
import { Row } from '../../components/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../components/theme';
import { ToggleRow } from '../../components/Toggle';
import { ValueSlider } from '../../components/ValueSlider';
import { useApp } from '../../hooks/useApp';
import { useSyncCondition } from '../../hooks/useSyncCondition';
import { RANGES } from '../../lib/model/limits';
import { seconds } from '../../lib/text/units';
import { useAddPack } from '../packs/useAddPack';
import type { ScreenProps } from '../routes';
import { lastSyncedText, SYNC_WORDING } from '../sync/wording';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { settings, sync } = useApp();
  const { syncEnabled, lastSyncedAt, defaultSweepSeconds } = useStore(settings.store);
  const { status, icon } = SYNC_WORDING[useSyncCondition()];
  const { pickAndImport, addStarter } = useAddPack();

  return (
    <Screen>
      <Header title="Settings" back={{ to: 'Packs', onPress: navigation.goBack }} />
      <ScrollBody>
        <SectionHeader title="Sync" />
        <Card>
          <ToggleRow label="iCloud sync" value={syncEnabled} onChange={sync.setEnabled} />
          <Row
            title={status}
            subtitle={lastSyncedText(lastSyncedAt)}
            icon={icon}
            chevron
            onPress={() => navigation.navigate('Sync')}
          />
        </Card>

        <SectionHeader title="Preview" />
        <Card padded>
          <ValueSlider
            label="Default sweep time"
            value={defaultSweepSeconds}
            range={RANGES.sweepSeconds}
            unit={seconds}
            color={useTheme().curve}
            onChange={value => settings.update({ defaultSweepSeconds: value })}
          />
        </Card>

        <SectionHeader title="Library" />
        <Card>
          <Row
            title="Recently Deleted"
            icon={ArchiveRestore}
            chevron
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <Row title="Import pack" icon={FileDown} once onPress={pickAndImport} />
          <Row title="Add starter pack" icon={Sparkles} once onPress={addStarter} />
        </Card>

        <SectionHeader title="About" />
        <Card>
          <Row title="Plywave" subtitle={`Version ${version}`} />
          <Row
            title="Privacy"
            subtitle="Plywave has no accounts and no server, and collects no data. Your work stays on your devices and, with sync on, in your own iCloud."
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
