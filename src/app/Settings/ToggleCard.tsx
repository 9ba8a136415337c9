import Card from '@components/Card';
import Row from '@components/Row';
import Toggle from '@components/Toggle';
import { SPACING } from '@utils/Theme';

import SettingText from './SettingText';

interface ToggleCardProps {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function ToggleCard({
  title,
  description,
  ...toggleProps
}: ToggleCardProps) {
  return (
    <Card>
      <Row isSpread gap={SPACING.L}>
        <SettingText title={title} description={description} />
        <Toggle label={title} {...toggleProps} />
      </Row>
    </Card>
  );
}
