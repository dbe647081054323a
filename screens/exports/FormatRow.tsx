import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { spacing } from '../../styles/metrics';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { FormatOption } from './formatSections';
import type { ProjectColor } from '../../models/records/project';

const styles = StyleSheet.create({ bar: { marginTop: spacing.xxs } });

type Props = {
  option: FormatOption;
  color: ProjectColor;
  recordCount: number;
  /** `null` unless this format is being written. */
  percent: number | null;
  onPress: () => void;
};

export default function FormatRow({
  option: { title, icon, noun },
  color,
  recordCount,
  percent,
  onPress,
}: Props) {
  const { formatCount } = useTransferTexts();
  const isEmpty = recordCount === 0;
  const countText = isEmpty ? 'None' : formatCount(recordCount, ...noun);

  return (
    <Row
      glyph={{ icon, color, shape: 'square' }}
      title={title}
      detail={percent === null ? countText : undefined}
      hasChevron={!isEmpty && percent === null}
      accessibilityLabel={
        percent === null ? title : `Exporting ${title}, ${percent}%`
      }
      isDisabled={isEmpty}
      onPress={onPress}
    >
      {percent !== null && (
        <View style={styles.bar}>
          <ProgressBar
            fraction={percent / 100}
            color={color}
            accessibilityLabel={`Exporting ${title}`}
          />
        </View>
      )}
    </Row>
  );
}
