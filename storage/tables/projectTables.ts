import { index, sqliteTable } from 'drizzle-orm/sqlite-core';
import {
  createRecordColumns,
  extractBoolean,
  extractInteger,
  extractText,
} from './columns';
import type { Amount } from '../../models/money';

export const clients = sqliteTable('clients', {
  name: extractText('name').notNull(),
  ...createRecordColumns<'clients'>(),
});

export const groups = sqliteTable('groups', createRecordColumns<'groups'>());

export const projects = sqliteTable(
  'projects',
  {
    clientId: extractText('clientId').notNull(),
    groupId: extractText('groupId'),
    name: extractText('name').notNull(),
    isArchived: extractBoolean('isArchived'),
    ...createRecordColumns<'projects'>(),
  },
  table => [index('projectsByClient').on(table.clientId)],
);

export const flatItems = sqliteTable(
  'flatItems',
  {
    projectId: extractText('projectId').notNull(),
    date: extractText('date').notNull(),
    amount: extractInteger('price.amount').$type<Amount>().notNull(),
    ...createRecordColumns<'flatItems'>(),
  },
  table => [index('flatItemsByProject').on(table.projectId, table.date)],
);
