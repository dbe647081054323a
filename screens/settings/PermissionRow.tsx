import Button from '../../components/Button';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { useServices } from '../../context/useServices';
import {
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} from '../../store/coreApi';
import { useAction } from '../shared/useAction';
import type { GlyphProps } from '../../components/Glyph';
import type { Permission } from '../../models/services/coreServices';

type Props = {
  permission: Permission;
  glyph: GlyphProps;
  title: string;
  subtitle: string;
};

export default function PermissionRow({ permission, ...rowProps }: Props) {
  const { permissions } = useServices();
  const { data: status } = useGetPermissionStatusQuery(permission);
  const [requestPermission] = useRequestPermissionMutation();
  const { run } = useAction();

  const controls = {
    granted: <Tag label="On" tone="success" icon="check" />,
    undetermined: (
      <Button
        variant="secondary"
        isCompact
        label="Allow"
        accessibilityLabel={`Allow ${rowProps.title}`}
        onPress={() => run(() => requestPermission(permission).unwrap())}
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

  return <Row {...rowProps} trailing={status && controls[status]} />;
}
