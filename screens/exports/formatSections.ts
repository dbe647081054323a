import type { IconName } from '../../components/Icon';
import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ProjectColor } from '../../models/records/project';

export type FormatOption = {
  format: ExportFormat;
  title: string;
  icon: IconName;
  /** What the format's count counts, in the singular and, if irregular, the plural. */
  noun: [string, string?];
};

type FormatSection = {
  title: string;
  footnote: string;
  color: ProjectColor;
  options: FormatOption[];
};

export const FORMAT_SECTIONS: FormatSection[] = [
  {
    title: 'Spreadsheets (CSV)',
    footnote: 'Each tier, premium and fee has its own column.',
    color: 'green',
    options: [
      {
        format: 'entries',
        title: 'Time entries',
        icon: 'clock',
        noun: ['entry', 'entries'],
      },
      {
        format: 'flat-items',
        title: 'Flat-rate items',
        icon: 'tag',
        noun: ['item'],
      },
      {
        format: 'expenses',
        title: 'Expenses',
        icon: 'camera',
        noun: ['expense'],
      },
      {
        format: 'mileage',
        title: 'Mileage log',
        icon: 'navigation',
        noun: ['trip'],
      },
      {
        format: 'invoices',
        title: 'Invoices',
        icon: 'file-text',
        noun: ['invoice'],
      },
      {
        format: 'payments',
        title: 'Payments',
        icon: 'credit-card',
        noun: ['payment'],
      },
    ],
  },
  {
    title: 'Accounting',
    footnote:
      'Drafts and void invoices are left out. QuickBooks takes no negative lines, so a discount comes off the other lines. An export too long for one import comes as a zip of parts.',
    color: 'blue',
    options: [
      {
        format: 'quickbooks-invoices',
        title: 'QuickBooks invoices',
        icon: 'file-text',
        noun: ['invoice'],
      },
      {
        format: 'quickbooks-bank',
        title: 'QuickBooks bank CSV',
        icon: 'repeat',
        noun: ['record'],
      },
      {
        format: 'xero-invoices',
        title: 'Xero invoices',
        icon: 'file-text',
        noun: ['invoice'],
      },
      {
        format: 'transactions',
        title: 'Quicken (QIF)',
        icon: 'repeat',
        noun: ['record'],
      },
      {
        format: 'ledger',
        title: 'Ledger (hledger)',
        icon: 'book',
        noun: ['record'],
      },
    ],
  },
  {
    title: 'Calendar',
    footnote: 'One event for each time entry.',
    color: 'pink',
    options: [
      {
        format: 'calendar',
        title: 'Calendar (.ics)',
        icon: 'calendar',
        noun: ['event'],
      },
    ],
  },
];
