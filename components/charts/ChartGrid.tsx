import { View } from 'react-native';
import { createUseStyles } from '../../context/createUseStyles';
import { size, spacing } from '../../styles/metrics';
import Text from '../Text';

const useStyles = createUseStyles(({ colors }) => ({
  grid: {
    position: 'absolute',
    top: -spacing.sm,
    left: 0,
    right: 0,
    height: size.chartHeight + spacing.lg,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  row: { height: spacing.lg, flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: size.chartAxis, paddingRight: spacing.xs },
  line: { flex: 1, height: size.divider, backgroundColor: colors.divider },
}));

type Props = { labels: string[] };

/** The value axis behind a chart, from the bottom up. */
export default function ChartGrid({ labels }: Props) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.grid}>
      {labels.map(label => (
        <View key={label} style={styles.row}>
          <Text
            variant="caption"
            color="muted"
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}
