import { useFormContext } from 'react-hook-form';
import type { Control, FieldPath } from 'react-hook-form';
import type { ProjectValues } from '../../data/projects/projectForm';

type ProjectFields = {
  control: Control<ProjectValues>;
  /** Changes several fields as the user would, so that the form is dirty. */
  setValues: (values: Partial<ProjectValues>) => void;
};

export function useProjectFields(): ProjectFields {
  const { control, setValue } = useFormContext<ProjectValues>();
  return {
    control,
    setValues: values =>
      Object.entries(values).forEach(([name, value]) =>
        setValue(name as FieldPath<ProjectValues>, value, {
          shouldDirty: true,
        }),
      ),
  };
}
