import { formatDuration } from '../format/text';
import { getPaidMinutes } from '../pay/getPaidMinutes';

import type { ExportOptions, ExportWriter, ExportedEntry } from './types';

// Written directly, because ical-generator needs a global `crypto` that Hermes lacks.

const MAXIMUM_LINE_OCTETS = 75;

/** `20270104T170000Z` */
function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** RFC 5545, section 3.3.11. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function countOctets(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter(start => codePoint >= start).length;
}

/** RFC 5545, section 3.1. A fold never splits a character. */
function foldLine(line: string): string {
  if (line.length <= MAXIMUM_LINE_OCTETS && /^[ -~]*$/.test(line)) {
    return line;
  }
  let folded = '';
  let lineOctets = 0;
  for (const character of line) {
    const octets = countOctets(character);
    if (lineOctets + octets > MAXIMUM_LINE_OCTETS) {
      folded += '\r\n ';
      lineOctets = 1;
    }
    folded += character;
    lineOctets += octets;
  }
  return folded;
}

function listEventLines(entry: ExportedEntry, stamp: string): string[] {
  const { record, clientName, projectName } = entry;
  const hours = record.needsReview
    ? 'Waiting for review'
    : `${formatDuration(getPaidMinutes(record))} worked`;
  const description = [clientName, hours, record.notes].filter(Boolean);
  return [
    'BEGIN:VEVENT',
    `UID:${escapeText(record.id)}@straight-time`,
    `DTSTAMP:${stamp}`,
    `DTSTART:${formatUtcTime(record.shift.startMs)}`,
    `DTEND:${formatUtcTime(record.shift.endMs)}`,
    `SUMMARY:${escapeText(projectName || 'Work')}`,
    `DESCRIPTION:${escapeText(description.join('\n'))}`,
    'END:VEVENT',
  ];
}

function formatLines(lines: string[]): string {
  return lines.map(line => `${foldLine(line)}\r\n`).join('');
}

/** The export must have an entry: a calendar needs at least one component. */
export function createCalendarWriter({ nowMs }: ExportOptions): ExportWriter {
  const stamp = formatUtcTime(nowMs);
  return {
    header: formatLines([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Straight Time//Time entries//EN',
    ]),
    footer: formatLines(['END:VCALENDAR']),
    formatRecords: ({ entries }) =>
      entries.map(entry => ({
        text: formatLines(listEventLines(entry, stamp)),
        rowCount: 1,
      })),
  };
}
