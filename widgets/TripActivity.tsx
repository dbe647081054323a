import type { LiveActivityLayout } from 'expo-widgets';
import type { SwiftUiGlobals, TripActivityProps } from './types';

export default function TripActivity(
  props: TripActivityProps,
): LiveActivityLayout {
  'widget';

  const ui = globalThis as unknown as SwiftUiGlobals;
  const { HStack, Spacer, Text, VStack } = ui;
  const { trip, palette } = props;
  const { fontSize, spacing, compactTimerWidth } = props.metrics;

  const styleText = (size: number, color: string) => [
    ui.font({ size, weight: 'semibold' }),
    ui.monospacedDigit(),
    ui.foregroundStyle(color),
    ui.lineLimit(1),
  ];

  const mark = (
    <ui.Image
      systemName="car.fill"
      size={fontSize.title}
      color={palette.text}
    />
  );
  const title = (
    <Text modifiers={styleText(fontSize.title, palette.text)}>
      {trip.title}
    </Text>
  );
  const elapsed = (
    <Text
      date={new Date(trip.startMs)}
      dateStyle="timer"
      modifiers={styleText(fontSize.body, palette.muted).concat(
        ui.multilineTextAlignment('trailing'),
        ui.frame({ width: compactTimerWidth, alignment: 'trailing' }),
      )}
    />
  );
  const figures = (
    <HStack spacing={spacing.sm}>
      <Text modifiers={styleText(fontSize.timer, palette.text)}>
        {trip.distanceText}
      </Text>
      <Spacer minLength={0} />
      <Text modifiers={styleText(fontSize.title, palette.muted)}>
        {trip.amountText}
      </Text>
    </HStack>
  );
  const inset = [ui.padding({ horizontal: spacing.xs })];

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={spacing.sm}
        modifiers={[
          ui.padding({ all: spacing.lg }),
          ui.activityBackgroundTint(palette.background),
        ]}
      >
        <HStack spacing={spacing.sm}>
          {mark}
          {title}
          <Spacer minLength={0} />
          {elapsed}
        </HStack>
        {figures}
      </VStack>
    ),
    compactLeading: mark,
    compactTrailing: (
      <Text modifiers={styleText(fontSize.body, palette.text)}>
        {trip.distanceText}
      </Text>
    ),
    minimal: mark,
    expandedLeading: <HStack modifiers={inset}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={inset}>{elapsed}</HStack>,
    expandedBottom: <VStack modifiers={inset}>{figures}</VStack>,
  };
}
