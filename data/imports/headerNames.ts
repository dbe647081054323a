import type { ImportField, ImportSource } from './types';

// Names are in lowercase, with accents and everything but letters and digits removed.

type FieldNames = Record<ImportField, string[]>;

const ENGLISH_NAMES: FieldNames = {
  client: ['client', 'clientname', 'customer'],
  project: ['project', 'projectname', 'job'],
  task: ['task'],
  notes: ['description', 'notes', 'comment'],
  person: ['email', 'user', 'member', 'lastname'],
  type: ['type'],
  workDate: ['workdate'],
  startDate: ['startdate', 'clockedin', 'date', 'spentdate', 'workdate'],
  startTime: ['starttime', 'startedat', 'start'],
  endDate: ['enddate', 'stopdate', 'clockedout'],
  endTime: ['endtime', 'stoptime', 'endedat', 'end', 'stop'],
  duration: ['durationh', 'duration', 'hours', 'durationdecimal'],
  breaks: ['breaks'],
  rate: ['billablerate', 'hourlyrate', 'rate'],
  amount: ['billableamount', 'amount', 'earnings'],
  currency: ['currency'],
  billable: ['billable'],
  invoiced: ['invoiced'],
  perDiem: ['perdiem'],
  needsReview: ['needsreview'],
};

/** Clockify translates its headers: German, Spanish, French and Portuguese. */
const TRANSLATED_NAMES: Partial<FieldNames> = {
  client: ['kunde', 'cliente'],
  project: ['projekt', 'proyecto', 'projet', 'projeto'],
  task: ['aufgabe', 'tarea', 'tache', 'tarefa'],
  notes: ['beschreibung', 'descripcion', 'descricao'],
  person: ['benutzer', 'usuario', 'utilisateur'],
  startDate: ['startdatum', 'fechadeinicio', 'datededebut', 'datadeinicio'],
  startTime: ['startzeit', 'horadeinicio', 'heurededebut'],
  endDate: [
    'enddatum',
    'fechadefinalizacion',
    'datedefin',
    'datafinal',
    'datadetermino',
  ],
  endTime: ['endzeit', 'horadefinalizacion', 'heuredefin', 'horadetermino'],
  duration: [
    ...['dauerh', 'duracionh', 'dureeh', 'duracaoh'],
    ...['dauerdezimal', 'duraciondecimal', 'dureedecimal', 'duracaodecimal'],
  ],
  rate: [
    'abrechenbarertarif',
    'tarifafacturable',
    'tauxfacturable',
    'taxafaturavel',
  ],
  amount: [
    'rechnungsbetrag',
    'importefacturable',
    'montantfacturable',
    'valorfaturavel',
  ],
  billable: ['abrechenbar', 'facturable', 'faturavel'],
};

export const IMPORT_FIELDS = Object.keys(ENGLISH_NAMES) as ImportField[];

/** In order of preference. */
export function listHeaderNames(field: ImportField): string[] {
  return [...ENGLISH_NAMES[field], ...(TRANSLATED_NAMES[field] ?? [])];
}

/** Headers that only this source writes. The first match is the source. */
export const SOURCE_HEADER_NAMES: [ImportSource, string[]][] = [
  ['straightTime', ['workdate']],
  ['hoursTracker', ['clockedin']],
  [
    'clockify',
    ['durationh', 'durationdecimal', ...(TRANSLATED_NAMES.duration ?? [])],
  ],
  ['harvest', ['invoiced', 'projectcode']],
  ['toggl', ['stopdate', 'member', 'user']],
];
