import { useState } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import type { FaxImage } from '@appTypes/FaxImage';
import type { ScreenProps } from '@appTypes/Navigation';
import Banner from '@components/Banner';
import Button from '@components/Button';
import DeleteChartDialog from '@components/DeleteChartDialog';
import EmptyState from '@components/EmptyState';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import { layout } from '@components/Layout';
import Screen from '@components/Screen';
import SectionHeading from '@components/SectionHeading';
import StorageBanner from '@components/StorageBanner';
import { formatDay } from '@utils/Dates';
import { TONES } from '@utils/Theme';

import HistoryRow from './HistoryRow';

function groupByDay(records: FaxImage[]) {
  const sections: { key: string; data: FaxImage[] }[] = [];
  for (const record of records) {
    const day = formatDay(record.createdAt);
    const lastSection = sections[sections.length - 1];
    if (lastSection?.key === day) {
      lastSection.data.push(record);
    } else {
      sections.push({ key: day, data: [record] });
    }
  }
  return sections;
}

function LoadStatus() {
  const { history } = useServices();
  const { hasMorePages, hasLoadFailed } = useStore(history);
  if (hasLoadFailed) {
    return (
      <Banner title="Couldn’t load your charts">
        <Button
          label="Try again"
          variant="link"
          onPress={() => history.loadNextPage()}
        />
      </Banner>
    );
  }
  return (
    hasMorePages && (
      <ActivityIndicator aria-label="Loading charts" color={TONES.accent} />
    )
  );
}

export default function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { history } = useServices();
  const { records, hasMorePages } = useStore(history);
  const [recordToDelete, setRecordToDelete] = useState<FaxImage | null>(null);

  return (
    <Screen title="History">
      <View style={layout.content}>
        <StorageBanner />
      </View>
      {records.length === 0 && !hasMorePages ? (
        <EmptyState
          icon="history"
          message="No charts yet. Start receiving on the Receive screen."
        >
          <Button
            label="Go to Receive"
            variant="primary"
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      ) : (
        <SectionList
          sections={groupByDay(records)}
          keyExtractor={record => record.id}
          renderSectionHeader={({ section }) => (
            <SectionHeading title={section.key} />
          )}
          renderItem={({ item }) => (
            <HistoryRow record={item} onDelete={setRecordToDelete} />
          )}
          ListFooterComponent={LoadStatus}
          onEndReached={() => history.loadNextPage()}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[layout.content, styles.list]}
        />
      )}
      {recordToDelete && (
        <DeleteChartDialog
          chartId={recordToDelete.id}
          title={recordToDelete.title}
          onClose={() => setRecordToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Rows carry their own margin, as virtualization does not measure gaps.
  list: { gap: 0 },
});
