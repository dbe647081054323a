import Banner from '../../components/Banner';
import { useSettings } from '../../context/useSettings';
import ChoiceStep from '../transfer/ChoiceStep';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { RestoreMode } from '../../data/backup/restoreChanges';
import type { RestorePreview } from '../../store/transferApi';

const MERGE_OPTION = {
  value: 'merge',
  label: 'Merge',
  description:
    'Add what’s missing. Where both have a record, the newer change wins. So do newer settings and deletions.',
} as const;

const REPLACE_OPTION = {
  value: 'replace',
  label: 'Replace',
  description:
    'Go back to exactly what the backup holds. A safety copy of your current records is saved first.',
} as const;

type Props = {
  preview: RestorePreview;
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
  onContinue: (mode: RestoreMode) => void;
};

export default function RestoreModeStep({ preview, mode, ...handlers }: Props) {
  const { currency } = useSettings();
  const { formatInstant } = useTransferTexts();
  const canMerge = preview.currency === currency;

  return (
    <ChoiceStep<RestoreMode>
      title="Merge or replace?"
      message={`This backup is from ${formatInstant(preview.createdAtMs)}, and it’s intact.`}
      options={canMerge ? [MERGE_OPTION, REPLACE_OPTION] : [REPLACE_OPTION]}
      value={canMerge || mode === 'replace' ? mode : null}
      {...handlers}
    >
      {!canMerge && (
        <Banner
          tone="warning"
          title="This backup can’t be merged"
          message={`It’s in ${preview.currency}, and your records are in ${currency}.`}
        />
      )}
    </ChoiceStep>
  );
}
