import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import NumberField from '../../components/form/NumberField';
import SwitchField from '../../components/form/SwitchField';
import TextField from '../../components/form/TextField';
import OptionRow from '../../components/OptionRow';
import Sheet from '../../components/Sheet';
import { useFormatter } from '../../context/useFormatter';
import { findChosenArea } from '../../data/perDiem/findDailyRate';
import {
  createPerDiemFormSchema,
  toPerDiemFormValues,
} from '../../data/perDiem/perDiemForm';
import { ZIP_LENGTH } from '../../data/perDiem/findPerDiemAreas';
import { useDiscardConfirmation } from '../shared/useDiscardConfirmation';
import { describeArea } from './describeArea';
import { useZipLookup } from './useZipLookup';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';

type Props = {
  perDiem: ProjectPerDiem | null;
  onSubmit: (perDiem: ProjectPerDiem | null) => void;
  onClose: () => void;
};

export default function ProjectPerDiemSheet({
  perDiem,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const formatter = useFormatter();
  const hasGsaRates = formatter.currency === 'USD';
  // The schema depends on the lookup, so the ZIP is known before the form is.
  const [zip, setZip] = useState(perDiem?.zip ?? '');
  const { areas, problem } = useZipLookup(zip);
  const { control, handleSubmit, setValue, register, formState } = useForm({
    defaultValues: toPerDiemFormValues(formatter, perDiem),
    resolver: zodResolver(createPerDiemFormSchema(formatter, areas)),
  });
  register('zip', { onChange: event => setZip(event.target.value) });
  const chosenArea = findChosenArea(
    areas,
    useWatch({ control, name: 'areaId' }),
  );
  const confirmAndClose = useDiscardConfirmation(formState.isDirty, onClose);

  return (
    <Sheet
      isOpen
      isFullHeight
      title="Per diem"
      subtitle="Billed once for each day that you mark"
      isPanDownDisabled={formState.isDirty}
      onClose={confirmAndClose}
    >
      {hasGsaRates && (
        <Card>
          <TextField
            control={control}
            name="zip"
            label="ZIP code where you work"
            kind="digits"
            placeholder="Finds the federal (GSA) rate"
            maxLength={ZIP_LENGTH}
          />
          {areas.map(area => (
            <OptionRow
              key={area.id}
              label={area.placeName}
              description={describeArea(formatter, area)}
              isSelected={area === chosenArea}
              onPress={() =>
                setValue('areaId', area.id, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Card>
      )}
      {areas.length > 1 && !chosenArea && !formState.errors.areaId && (
        <Banner tone="info" title="Choose the area where you work" />
      )}
      {areas.length > 1 && (
        <FieldError message={formState.errors.areaId?.message} />
      )}
      {!!problem && (
        <Banner
          tone="warning"
          title="Enter your daily amount"
          message={problem}
        />
      )}
      <Card>
        <NumberField
          control={control}
          name="agreedAmount"
          label="Agreed daily amount"
          description={hasGsaRates ? 'Used instead of the GSA rate' : undefined}
          prefix={formatter.currencySymbol}
          placeholder="–"
        />
        <SwitchField
          control={control}
          name="isTravelDayReduced"
          label="75% on travel days"
          description="The first and last of consecutive days"
        />
      </Card>
      <Button label="Use this rate" onPress={handleSubmit(onSubmit)} />
      {perDiem && (
        <Button
          variant="destructive"
          label="Remove per diem"
          onPress={() => onSubmit(null)}
        />
      )}
    </Sheet>
  );
}
