import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useServices } from '@components/hooks/useServices';
import { useSettingsEditor } from '@components/hooks/useSettingsEditor';
import { useStoreValue } from '@components/hooks/useStore';
import Icon from '@components/Icon';
import IconButton from '@components/IconButton';
import { layout } from '@components/Layout';
import PromptDialog from '@components/PromptDialog';
import Row from '@components/Row';
import Touchable from '@components/Touchable';
import {
  formatFrequency,
  getDialFrequency,
  listedFrequencySchema,
} from '@services/tuning/DialFrequency';
import { SPACING } from '@utils/Theme';

import Reading from './Reading';

const FORM_SCHEMA = z.object({ entry: listedFrequencySchema });

function DialSetting({ listedKhz }: { listedKhz: number }) {
  return (
    <Row isSpread style={layout.wrap}>
      <Reading
        label="Listed frequency"
        value={formatFrequency(listedKhz)}
        variant="title"
      />
      <Reading
        label="Set USB dial to"
        value={formatFrequency(getDialFrequency(listedKhz))}
        variant="title"
        tone="accent"
      />
    </Row>
  );
}

export default function DialCard() {
  const { settings } = useServices();
  const listedKhz = useStoreValue(settings, state => state.listedFrequencyKhz);
  const editSettings = useSettingsEditor();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Row style={[layout.card, styles.card]}>
      <Touchable onPress={() => setIsEditing(true)} style={styles.summary}>
        {listedKhz === null ? (
          <Row isSpread style={[layout.wrap, styles.prompt]}>
            <Reading
              label="Where do I set the dial?"
              value="Type the listed frequency"
              tone="accent"
            />
            <Icon name="edit" tone="accent" />
          </Row>
        ) : (
          <DialSetting listedKhz={listedKhz} />
        )}
      </Touchable>
      {listedKhz !== null && (
        <IconButton
          icon="close"
          label="Clear frequency"
          tone="quiet"
          onPress={() => editSettings({ listedFrequencyKhz: null })}
        />
      )}
      {isEditing && (
        <PromptDialog
          title="Dial helper"
          label="Listed frequency"
          placeholder="7880 kHz"
          keyboardType="decimal-pad"
          initialText={String(listedKhz ?? '')}
          schema={FORM_SCHEMA}
          onSubmit={listedFrequencyKhz => editSettings({ listedFrequencyKhz })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.L, paddingRight: 0 },
  summary: { flex: 1, justifyContent: 'center' },
  prompt: { paddingRight: SPACING.L },
});
