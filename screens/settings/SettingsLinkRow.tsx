import Row from '../../components/Row';
import type { IconName } from '../../components/Icon';
import type { ProjectColor } from '../../models/records/project';

type Props = {
  icon: IconName;
  color: ProjectColor;
  title: string;
  subtitle?: string;
  detail?: string;
  onPress: () => void;
};

export default function SettingsLinkRow({ icon, color, ...rowProps }: Props) {
  return (
    <Row glyph={{ icon, color, shape: 'square' }} hasChevron {...rowProps} />
  );
}
