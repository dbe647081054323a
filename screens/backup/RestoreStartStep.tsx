import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StepScreen from '../../components/StepScreen';
import SafetyBackupSection from './SafetyBackupSection';

type Props = { onChooseFile: () => void; onRestore: (uri: string) => void };

export default function RestoreStartStep({ onChooseFile, onRestore }: Props) {
  return (
    <StepScreen
      title="Restore from a backup"
      message="Choose the .zip file that Straight Time made, on this device or another."
      footer={
        <Button
          label="Choose backup file"
          icon="folder"
          onPress={onChooseFile}
        />
      }
    >
      <Card>
        <Row
          glyph={{ icon: 'check', color: 'blue' }}
          title="Checked first"
          subtitle="Every record and receipt in it is verified."
        />
        <Row
          glyph={{ icon: 'eye', color: 'purple' }}
          title="No surprises"
          subtitle="You see what would change before it does."
        />
        <Row
          glyph={{ icon: 'lock', color: 'orange' }}
          title="All or nothing"
          subtitle="If it fails, your records stay as they are."
        />
      </Card>
      <SafetyBackupSection onRestore={onRestore} />
    </StepScreen>
  );
}
