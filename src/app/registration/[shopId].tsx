import type { SensorIdentity } from '@domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { RegistrationEditor } from '@/components/registration/registration-editor';
import { SensorList } from '@/components/registration/sensor-list';
import { usePhone, useView } from '@/hooks/use-phone';
import { openAnotherSensor, openRegistration } from '@/services/open-registration';

export default function RegistrationScreen(): ReactNode {
  const { shopId, sensor } = useLocalSearchParams<{ shopId: string; sensor?: string }>();
  const phone = usePhone();
  const view = useView();
  const [opened, setOpened] = useState(() => openRegistration(phone, shopId, sensor));
  const [discards, setDiscards] = useState(0);

  const open = (recordId: string): void => setOpened(openRegistration(phone, shopId, recordId));
  const add = useCallback(
    (scanned?: SensorIdentity) => setOpened(openAnotherSensor(phone, shopId, scanned)),
    [phone, shopId],
  );
  const startOver = (): void => {
    open(opened.recordId);
    setDiscards(discards + 1);
  };

  return (
    <RegistrationEditor
      key={`${opened.recordId} ${discards}`}
      opened={opened}
      onAddScanned={add}
      onDiscarded={startOver}
    >
      <SensorList
        sensors={view.sensorsOf(shopId)}
        openId={opened.recordId}
        onOpen={(sensorId) => sensorId !== opened.recordId && open(sensorId)}
        onAdd={() => add()}
      />
    </RegistrationEditor>
  );
}
