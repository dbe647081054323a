import { toAmount, toRate } from '../../data/money/arithmetic';
import { updateSettings } from '../../storage/settings';
import { buildClient, buildProject, buildTerms } from '../../test/factories';
import {
  buildDayRateTerms,
  DAY_TYPE_PERCENTS,
  MEAL_PENALTY,
} from '../../test/payFactories';
import type { Context } from '../../operations/context';

const STRAIGHT_TIME = {
  overtimeAfterMinutes: null,
  doubleTimeAfterMinutes: null,
  turnaround: null,
};

const FILM_CREW_TERMS = buildDayRateTerms({
  dayRate: toRate(770_0000),
  dayRateIncludesOvertime: true,
  turnaround: {
    minimumMinutes: 600,
    multiplierPercent: 150,
    mode: 'shortfall',
  },
  mealPenalty: MEAL_PENALTY,
  kitFee: toAmount(75_00),
  dayTypePercents: DAY_TYPE_PERCENTS,
});

const CLIENTS = [
  buildClient({
    id: 'harbor',
    name: 'Harbor Light Films',
    email: 'accounts@harborlight.example',
    address: '400 Sample Avenue\nBurbank, CA 91505',
  }),
  buildClient({
    id: 'alder',
    name: 'Alder & Finch',
    email: 'payables@alderfinch.example',
    address: '88 Example Road\nPasadena, CA 91101',
  }),
  buildClient({
    id: 'summit',
    name: 'Summit Events',
    email: 'office@summitevents.example',
    address: '9 Placeholder Way\nLong Beach, CA 90802',
    defaultTermsDays: 15,
  }),
];

const PROJECTS = [
  buildProject({
    id: 'northlight',
    clientId: 'harbor',
    groupId: 'production',
    name: 'Northlight Pilot',
    icon: 'film',
    terms: [buildTerms({ pricing: 'dayRate', dayRate: toRate(650_0000) })],
    perDiem: {
      zip: '90210',
      areaId: null,
      agreedAmount: null,
      isTravelDayReduced: false,
    },
    location: { latitude: 34.1536, longitude: -118.3372 },
  }),
  buildProject({
    id: 'coffee',
    clientId: 'harbor',
    groupId: 'production',
    name: 'Coffee Spot',
    color: 'purple',
    icon: 'video',
    terms: [FILM_CREW_TERMS],
    location: { latitude: 34.0195, longitude: -118.4912 },
  }),
  buildProject({
    id: 'brand',
    clientId: 'alder',
    groupId: 'studio',
    name: 'Brand Refresh',
    color: 'orange',
    terms: [buildTerms({ hourlyRate: toRate(95_0000), ...STRAIGHT_TIME })],
    location: { latitude: 34.1478, longitude: -118.1445 },
  }),
  buildProject({
    id: 'podcast',
    clientId: 'alder',
    groupId: 'studio',
    name: 'Podcast Edits',
    color: 'green',
    icon: 'mic',
    terms: [buildTerms({ pricing: 'flat', ...STRAIGHT_TIME })],
  }),
  buildProject({
    id: 'gala',
    clientId: 'summit',
    name: 'Spring Gala Load-in',
    color: 'pink',
    icon: 'speaker',
    location: { latitude: 33.7646, longitude: -118.1896 },
  }),
];

export function addDemoProjects({ database }: Context): void {
  database.write(transaction => {
    updateSettings(transaction, {
      isOnboarded: true,
      roundingMinutes: 15,
      businessName: 'Focus Pull LLC',
      businessEmail: 'billing@example.com',
      businessAddress: '12 Example Street, Los Angeles, CA 90026',
    });
    transaction.save('groups', {
      id: 'production',
      name: 'On set',
      sortOrder: 0,
    });
    transaction.save('groups', {
      id: 'studio',
      name: 'Desk work',
      sortOrder: 1,
    });
    CLIENTS.forEach(client => transaction.save('clients', client));
    PROJECTS.forEach(project => transaction.save('projects', project));
  });
}
