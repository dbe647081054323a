import {
  SUGGESTION_DAY_COUNT,
  suggestDayType,
} from '../../data/pay/suggestDayType';
import { listWorkedDates } from '../../storage/invoices/listWorkedDates';
import { loadPayLineRules } from '../../storage/invoices/loadPayLineRules';
import { addDays } from '../../utils/calendarDate';
import type { DayType } from '../../models/records/workDay';
import type { Reader } from '../../storage/database/types';
import type { Billables } from '../../storage/invoices/billables';

/** By entry id: the sixth and seventh days that are priced as ordinary ones. */
export function listDayTypeSuggestions(
  reader: Reader,
  { projects, entries }: Billables,
): Map<string, DayType> {
  const suggestions = new Map<string, DayType>();
  const crewProjects = projects.filter(project =>
    project.terms.some(terms => terms.dayTypePercents !== null),
  );
  const getLineRules = loadPayLineRules(reader, crewProjects);
  for (const { id: projectId } of crewProjects) {
    const lines = entries
      .filter(entry => entry.projectId === projectId && !entry.imported)
      .flatMap(entry => entry.payLines.slice(0, 1));
    const [first, last] = [lines[0], lines.at(-1)];
    const workedDates = new Set(
      first && last
        ? listWorkedDates(reader, projectId, {
            from: addDays(first.workDate, -SUGGESTION_DAY_COUNT),
            to: last.workDate,
          })
        : [],
    );
    for (const line of lines) {
      const { rules, dayType } = getLineRules(line);
      const suggestion = suggestDayType(line.workDate, workedDates);
      if (suggestion && dayType === null && rules.terms.dayTypePercents) {
        suggestions.set(line.entryId, suggestion);
      }
    }
  }
  return suggestions;
}
