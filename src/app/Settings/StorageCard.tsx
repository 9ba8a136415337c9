import { useEffect, useState } from 'react';

import Button from '@components/Button';
import Card from '@components/Card';
import Dialog from '@components/Dialog';
import { useServices } from '@components/hooks/useServices';
import { useStore } from '@components/hooks/useStore';
import { reportOutcome } from '@components/Toasts';
import type { Services } from '@services/Services';
import { formatCount } from '@utils/Text';

import SettingText from './SettingText';

function formatBytes(byteCount: number): string {
  return byteCount >= 1e9
    ? `${(byteCount / 1e9).toFixed(1)} GB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}

async function describeStorage({ history, library }: Services) {
  const chartCount = await history.countDeletableCharts();
  const { usedBytes, freeBytes } = await library.measureStorage();
  return {
    chartCount,
    description: `${formatCount(chartCount, 'chart')} · ${formatBytes(usedBytes)} used · ${formatBytes(freeBytes)} free`,
  };
}

export default function StorageCard() {
  const services = useServices();
  const { records } = useStore(services.history);
  const libraryState = useStore(services.library);
  const [{ chartCount, description }, setStorage] = useState({
    chartCount: 0,
    description: 'Measuring…',
  });
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    describeStorage(services).then(setStorage, () =>
      setStorage({ chartCount: 0, description: 'Couldn’t read the storage.' }),
    );
  }, [services, records, libraryState]);

  function deleteAllHistory() {
    setIsConfirming(false);
    reportOutcome(services.library.deleteAllHistory(), {
      success: 'History deleted',
      failure: 'Couldn’t delete every chart. Try again.',
    });
  }

  return (
    <Card>
      <SettingText title="Storage use" description={description} />
      <Button
        label="Delete all history"
        variant="danger"
        disabled={chartCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${formatCount(chartCount, 'chart')}?`}
          message="This empties History for good. A chart that is arriving now is kept."
          actions={[
            {
              label: 'Delete all',
              variant: 'danger',
              onPress: deleteAllHistory,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
