import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import StepScreen from '../../components/StepScreen';
import { SOURCE_LABELS } from '../../data/imports/columns';
import PastImportSection from './PastImportSection';

import type { PastImport } from '../../store/transferApi';

const SOURCES = [
  ['toggl', 'T', 'pink', 'Export the Detailed report as CSV'],
  ['clockify', 'C', 'blue', 'Export the Detailed report as CSV'],
  ['harvest', 'H', 'orange', 'Export the Detailed time report as CSV'],
  ['hoursTracker', 'HT', 'green', 'Export your entries as CSV'],
  ['straightTime', 'ST', 'gray', 'Export Time entries from Settings'],
] as const;

type Props = {
  onChooseFile: () => void;
  onUndo: (pastImport: PastImport) => void;
};

export default function ImportStartStep({ onChooseFile, onUndo }: Props) {
  return (
    <StepScreen
      title="Bring your hours along"
      message="Your history keeps its own hours and amounts. You see a preview first, and can undo it."
      footer={
        <Button label="Choose CSV file" icon="folder" onPress={onChooseFile} />
      }
    >
      <PastImportSection onUndo={onUndo} />
      <Section
        title="Works with"
        footnote="The app is recognized from the file. Importing a file twice adds nothing."
      >
        <Card>
          {SOURCES.map(([source, initials, color, instruction]) => (
            <Row
              key={source}
              glyph={{ initials, color }}
              title={SOURCE_LABELS[source]}
              subtitle={instruction}
            />
          ))}
        </Card>
      </Section>
    </StepScreen>
  );
}
