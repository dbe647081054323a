import { useListProjectsQuery } from '../../store/projectsApi';
import type { SheetOption } from '../../components/OptionSheet';

/** "No project", the active projects, and `selectedId` even if it is archived. */
export function useProjectOptions(
  selectedId: string | null,
): SheetOption<string | null>[] {
  const { data: projects = [] } = useListProjectsQuery();
  return [
    {
      value: null,
      label: 'No project',
      glyph: { icon: 'minus', color: 'gray' },
    },
    ...projects
      .filter(({ id, isArchived }) => !isArchived || id === selectedId)
      .map(({ id, name, icon, color }) => ({
        value: id,
        label: name,
        glyph: { icon, color },
      })),
  ];
}
