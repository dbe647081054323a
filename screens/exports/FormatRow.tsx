import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import Row from '../../components/Row';
import { useTheme } from '../../context/useTheme';
import { useShareExportMutation } from '../../store/transferApi';
import { useAction } from '../shared/useAction';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { FormatOption } from './formatSections';
import type { ExportScope } from '../../data/exports/types';
import type { ProjectColor } from '../../models/records/project';

type Props = {
  option: FormatOption;
  color: ProjectColor;
  scope: ExportScope;
  recordCount: number;
};

export default function FormatRow({
  option,
  color,
  scope,
  recordCount,
}: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatCount } = useTransferTexts();
  const { run, isRunning } = useAction();
  const [shareExport] = useShareExportMutation();
  const { format, title, icon, noun } = option;
  const isEmpty = recordCount === 0;

  const handlePress = () => {
    if (format === 'xero-invoices') {
      navigation.navigate('XeroExport', scope);
    } else {
      run(() => shareExport({ format, scope }).unwrap(), {
        errorTitle: 'Couldn’t export',
      });
    }
  };

  return (
    <Row
      glyph={{ icon, color, shape: 'square' }}
      title={title}
      detail={isEmpty ? 'None' : formatCount(recordCount, ...noun)}
      hasChevron={!isEmpty && !isRunning}
      trailing={isRunning ? <ActivityIndicator color={colors.link} /> : null}
      isDisabled={isEmpty}
      onPress={handlePress}
    />
  );
}
