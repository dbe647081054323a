import type { PayTier } from '../models/payLine';
import type { ProjectColor } from '../models/records/project';

/** A text color that has a matching tint. */
export type Tone =
  'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent';

const projectColors: Record<ProjectColor, string> = {
  blue: '#1A73E8',
  purple: '#7C4DFF',
  orange: '#C2410C',
  green: '#0B8043',
  pink: '#D6336C',
  gray: '#616161',
};

const heroTierColors: Record<PayTier, string> = {
  regular: '#FFFFFF',
  overtime: '#FFC078',
  doubleTime: '#D9CCFF',
};

const heroTagColors: Record<Tone, { text: string; fill: string }> = {
  neutral: { text: '#0D47A1', fill: '#FFFFFF' },
  info: { text: '#0D47A1', fill: '#FFFFFF' },
  success: { text: '#0A5226', fill: '#C9F2D5' },
  warning: { text: '#6B2E00', fill: '#FFD8A8' },
  danger: { text: '#7F1D00', fill: '#FFD9D0' },
  accent: { text: '#3F1D9E', fill: '#E4DBFF' },
};

export const lightColors = {
  background: '#F5F5F5',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  divider: '#E8E8E8',
  text: '#212121',
  muted: '#6C6C6C',
  link: '#1567D4',
  success: '#008035',
  warning: '#B64E00',
  danger: '#CA3000',
  accent: '#7341FF',
  primary: '#1A73E8',
  onPrimary: '#FFFFFF',
  /** The label of a white control on the primary fill. */
  heroControlText: '#0D47A1',
  heroInset: '#1560C9',
  heroTrack: '#FFFFFF40',
  dangerFill: '#CA3000',
  inverse: '#212121',
  onInverse: '#FFFFFF',
  linkOnInverse: '#8AB4F8',
  segmentTrack: '#E8E8E8',
  segmentThumb: '#FFFFFF',
  segmentText: '#616161',
  switchOn: '#1E9E4A',
  switchOff: '#C7C9CC',
  handle: '#C7C9CC',
  pressed: '#0000000F',
  scrim: '#00000073',
  transparent: 'transparent',
  /** Documents and QR codes are dark on white in both schemes. */
  paper: '#FFFFFF',
  onPaper: '#212121',
  cameraBackground: '#000000',
  tier: { regular: '#1A73E8', overtime: '#F76900', doubleTime: '#7C4DFF' },
  heroTier: heroTierColors,
  heroTag: heroTagColors,
  project: projectColors,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#101114',
  card: '#1C1E22',
  inset: '#272A30',
  divider: '#2D3036',
  text: '#F1F3F4',
  muted: '#A3A8B0',
  link: '#8AB4F8',
  success: '#6DD58C',
  warning: '#FFB067',
  danger: '#F28B82',
  accent: '#B9A0FF',
  primary: '#1558B8',
  heroInset: '#0F4799',
  inverse: '#F1F3F4',
  onInverse: '#101114',
  linkOnInverse: '#1558B8',
  segmentTrack: '#1C1E22',
  segmentThumb: '#3A3E46',
  segmentText: '#A3A8B0',
  switchOff: '#4A4E57',
  handle: '#4A4E57',
  pressed: '#FFFFFF14',
  scrim: '#000000A6',
  tier: { regular: '#5B9BF5', overtime: '#F76900', doubleTime: '#9D7BFF' },
};
