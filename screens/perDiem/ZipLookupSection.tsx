import { useForm, useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { ZIP_LENGTH } from '../../data/perDiem/findPerDiemAreas';
import { describeArea } from './describeArea';
import { useZipLookup } from './useZipLookup';

export default function ZipLookupSection(): ReactElement {
  const formatter = useFormatter();
  const { control } = useForm({ defaultValues: { zip: '' } });
  const { areas, problem } = useZipLookup(useWatch({ control, name: 'zip' }));

  return (
    <Section title="Look up today’s rate" footnote={problem}>
      <Card>
        <TextField
          control={control}
          name="zip"
          label="ZIP code"
          kind="digits"
          placeholder="90210"
          maxLength={ZIP_LENGTH}
        />
        {areas.map(area => (
          <Row
            key={area.id}
            title={area.placeName}
            subtitle={describeArea(formatter, area)}
          />
        ))}
      </Card>
    </Section>
  );
}
