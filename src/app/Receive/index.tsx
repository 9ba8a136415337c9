import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@appTypes/Navigation';
import { useIsLandscape } from '@components/hooks/useIsLandscape';
import { useMicrophoneWhileFocused } from '@components/hooks/useMicrophoneWhileFocused';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import IconButton from '@components/IconButton';
import { layout } from '@components/Layout';
import Screen from '@components/Screen';
import StorageBanner from '@components/StorageBanner';

import LiveChart from './LiveChart';
import PermissionPanel from './PermissionPanel';
import ReceptionBanner from './ReceptionBanner';
import SpectrumStrip from './SpectrumStrip';
import StatusRow from './StatusRow';
import Toolbar from './Toolbar';
import WaitingPanel from './WaitingPanel';

function ReceiveContent() {
  const { latestChart } = useStore(useServices().recorder);
  const [autoScroll, setAutoScroll] = useState(true);
  const isLandscape = useIsLandscape();

  const instruments = (
    <View style={layout.content}>
      <SpectrumStrip />
      <StatusRow chart={latestChart} />
    </View>
  );
  const chartArea = (
    <View style={layout.fill}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.banners}
        contentContainerStyle={[layout.content, styles.bannerList]}
      >
        <ReceptionBanner />
        <StorageBanner visibleChart={latestChart} />
        {/* Adds a gap below the last banner, and none without banners. */}
        <View />
      </ScrollView>
      {latestChart ? (
        <LiveChart
          key={latestChart.state.id}
          chart={latestChart}
          autoScroll={autoScroll}
          onPanStart={() => setAutoScroll(false)}
        />
      ) : (
        <WaitingPanel />
      )}
    </View>
  );
  const toolbar = (
    <Toolbar
      chart={latestChart}
      autoScroll={autoScroll}
      onAutoScrollChange={setAutoScroll}
    />
  );

  return isLandscape ? (
    <View style={layout.columns}>
      {chartArea}
      <View style={layout.sidebar}>
        <ScrollView>{instruments}</ScrollView>
        {toolbar}
      </View>
    </View>
  ) : (
    <>
      {instruments}
      {chartArea}
      {toolbar}
    </>
  );
}

export default function ReceiveScreen({ navigation }: ScreenProps<'Receive'>) {
  const { permission } = useStore(useServices().microphone);
  useMicrophoneWhileFocused();

  return (
    <Screen
      title="Offing"
      isRoot
      headerActions={
        <>
          <IconButton
            icon="history"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="timer"
            label="Timers"
            onPress={() => navigation.navigate('Timers')}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {permission === 'denied' ? <PermissionPanel /> : <ReceiveContent />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0 },
  bannerList: { paddingBottom: 0 },
});
