import type { GlyphProps } from '../../components/Glyph';

type Guide = { glyph: GlyphProps; title: string; subtitle: string };
type PlatformGuides = {
  widgets: Guide[];
  shortcutsTitle: string;
  shortcuts: Guide[];
};

export const GUIDES: Record<'ios' | 'android', PlatformGuides> = {
  ios: {
    widgets: [
      {
        glyph: { icon: 'grid', color: 'blue' },
        title: 'Home Screen widgets',
        subtitle:
          'Touch and hold the Home Screen, tap Edit, then Add Widget, and choose Straight Time.',
      },
      {
        glyph: { icon: 'lock', color: 'purple' },
        title: 'Lock Screen widget',
        subtitle:
          'Best for long days: iOS ends the live timer 8 hours after you last opened the app, and this keeps going. Touch and hold the Lock Screen, then tap Customize.',
      },
    ],
    shortcutsTitle: 'Siri and Shortcuts',
    shortcuts: [
      {
        glyph: { icon: 'play', color: 'blue' },
        title: '“Clock in with Straight Time”',
        subtitle: 'Starts your last project, or the one you name.',
      },
      {
        glyph: { icon: 'stop', color: 'pink' },
        title: '“Clock out with Straight Time”',
        subtitle: 'Uses the time you said it.',
      },
      {
        glyph: { icon: 'plus', color: 'green' },
        title: '“Add an entry in Straight Time”',
        subtitle: 'Siri asks for the project, start and end.',
      },
      {
        glyph: { icon: 'clock', color: 'orange' },
        title: '“Hours today in Straight Time”',
        subtitle:
          'Or say “Hours this week”. All five are in the Shortcuts app too.',
      },
    ],
  },
  android: {
    widgets: [
      {
        glyph: { icon: 'grid', color: 'blue' },
        title: 'Home screen widgets',
        subtitle:
          'Touch and hold the home screen, tap Widgets, and choose Straight Time. There are three sizes.',
      },
      {
        glyph: { icon: 'lock', color: 'purple' },
        title: 'Running timer',
        subtitle:
          'While you’re clocked in, a notification shows your time, with Break and Clock Out.',
      },
    ],
    shortcutsTitle: 'Shortcuts',
    shortcuts: [
      {
        glyph: { icon: 'zap', color: 'orange' },
        title: 'From the app icon',
        subtitle:
          'Touch and hold it to clock in or out, add an entry or see your hours. Drag one to your home screen to keep it there.',
      },
      {
        glyph: { icon: 'link', color: 'green' },
        title: 'From other apps',
        subtitle:
          'A routine or an NFC tag can open straighttime://clock-in or straighttime://clock-out. You always confirm first.',
      },
    ],
  },
};
