import { useState } from 'react';
import type { ReactNode } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import OptionRow from '../../components/OptionRow';
import StepScreen from '../../components/StepScreen';
import type { Project } from '../../models/records/project';

type Props = {
  variant: 'pushed' | 'modal';
  title: string;
  message: string;
  /** Most recently worked first. */
  projects: Project[];
  /** The project that the link names. */
  linkedProjectId?: string;
  renderNotice?: (projectId: string) => ReactNode;
  confirmLabel: string;
  onConfirm: (projectId: string) => void;
};

export default function ProjectChoiceScreen({
  projects,
  linkedProjectId,
  renderNotice,
  confirmLabel,
  onConfirm,
  ...screenProps
}: Props) {
  const [chosenId, setChosenId] = useState(linkedProjectId);
  const selected = projects.find(
    ({ id }) => id === (chosenId ?? projects[0]?.id),
  );
  // The linked project comes first, so that it is in view.
  const listed = [
    ...projects.filter(({ id }) => id === linkedProjectId),
    ...projects.filter(({ id }) => id !== linkedProjectId),
  ];

  return (
    <StepScreen
      {...screenProps}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={!selected}
          onPress={() => selected && onConfirm(selected.id)}
        />
      }
    >
      {selected ? (
        renderNotice?.(selected.id)
      ) : (
        <Banner
          tone="warning"
          title="That project is archived or no longer here"
          message="Choose another one."
        />
      )}
      <Card>
        {listed.map(({ id, name, icon, color }) => (
          <OptionRow
            key={id}
            label={name}
            glyph={{ icon, color }}
            isSelected={id === selected?.id}
            onPress={() => setChosenId(id)}
          />
        ))}
      </Card>
    </StepScreen>
  );
}
