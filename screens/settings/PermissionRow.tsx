import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useServices } from '../../context/useServices';
import { useRequestPermissionMutation } from '../../store/coreApi';
import { spacing } from '../../styles/metrics';
import { useAction } from '../shared/useAction';
import { usePermissionStatus } from './usePermissionStatus';
import type { GlyphProps } from '../../components/Glyph';
import type { Permission } from '../../models/services/coreServices';

const styles = StyleSheet.create({
  stackedControl: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

type Props = {
  permission: Permission;
  glyph: GlyphProps;
  title: string;
  subtitle: string;
  onGranted?: () => void;
};

export default function PermissionRow({
  permission,
  onGranted,
  ...rowProps
}: Props) {
  const { permissions } = useServices();
  const status = usePermissionStatus(permission);
  const [requestPermission] = useRequestPermissionMutation();
  const { run } = useAction();
  const isLargeText = useIsLargeText();

  const handleAllow = () =>
    run(() => requestPermission(permission).unwrap(), {
      onSuccess: newStatus => newStatus === 'granted' && onGranted?.(),
    });

  const controls = {
    granted: <Tag label="On" tone="success" icon="check" />,
    undetermined: (
      <Button
        variant="secondary"
        isCompact
        label="Allow"
        accessibilityLabel={`Allow ${rowProps.title}`}
        onPress={handleAllow}
      />
    ),
    denied: (
      <Button
        variant="secondary"
        isCompact
        label="Settings"
        accessibilityLabel={`Turn on ${rowProps.title} in Settings`}
        onPress={() => run(permissions.openSystemSettings)}
      />
    ),
  };

  const control = status && controls[status];

  return isLargeText ? (
    <Row {...rowProps}>
      <View style={styles.stackedControl}>{control}</View>
    </Row>
  ) : (
    <Row {...rowProps} trailing={control} />
  );
}
