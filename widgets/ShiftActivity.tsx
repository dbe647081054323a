import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ShiftActivityProps, SwiftUiGlobals } from './types';

export default function ShiftActivity(
  props: ShiftActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';

  const ui = globalThis as unknown as SwiftUiGlobals;
  const { HStack, ProgressView, Spacer, Text, VStack } = ui;
  const { palette, metrics } = props;
  const { fontSize, spacing, radius } = metrics;
  const shift = (environment.isStale && props.nextShift) || props.shift;
  const { ticking, meal } = shift;
  const tagColors = palette.tag[shift.state];

  const toRange = (interval: { startMs: number; endMs: number }) => ({
    lower: new Date(interval.startMs),
    upper: new Date(interval.endMs),
  });
  const styleText = (size: number, color: string, isBold = false) => [
    ui.font({ size, weight: isBold ? 'semibold' : 'regular' }),
    ui.monospacedDigit(),
    ui.foregroundStyle(color),
    ui.lineLimit(1),
  ];
  const detail = styleText(fontSize.body, palette.muted);
  // Timer text takes all the width that it is offered.
  const fixedTimer = [
    ui.multilineTextAlignment('trailing'),
    ui.minimumScaleFactor(metrics.minimumTextScale),
    ui.frame({ width: metrics.compactTimerWidth, alignment: 'trailing' }),
  ];

  const renderWorked = (modifiers: typeof detail) =>
    ticking ? (
      <Text
        timerInterval={toRange(ticking)}
        countsDown={false}
        modifiers={modifiers}
      />
    ) : (
      <Text modifiers={modifiers}>{shift.workedText}</Text>
    );

  const mark = (
    <ui.Image
      systemName="clock.fill"
      size={fontSize.title}
      color={tagColors.fill}
    />
  );
  const title = (
    <Text modifiers={styleText(fontSize.title, palette.text, true)}>
      {props.title}
    </Text>
  );
  const shortTag = (
    <Text
      modifiers={styleText(fontSize.body, tagColors.fill, true).concat(
        ui.minimumScaleFactor(metrics.minimumTextScale),
        ui.accessibilityLabel(shift.label),
      )}
    >
      {shift.shortLabel}
    </Text>
  );
  const tag = (
    <Text
      modifiers={styleText(fontSize.caption, tagColors.text, true).concat(
        ui.fixedSize(),
        ui.padding({ horizontal: spacing.sm, vertical: spacing.xs }),
        ui.background(
          tagColors.fill,
          ui.shapes.roundedRectangle({ cornerRadius: radius.tag }),
        ),
      )}
    >
      {shift.label}
    </Text>
  );

  const bar = shift.segments.length > 0 && (
    <HStack spacing={spacing.xxs} modifiers={[ui.accessibilityHidden(true)]}>
      {shift.segments.map(({ tier, share, fraction, interval }) => (
        <ProgressView
          key={tier}
          value={interval ? undefined : fraction}
          timerInterval={interval ? toRange(interval) : undefined}
          countsDown={false}
          modifiers={[
            ui.progressViewStyle('linear'),
            ui.labelsHidden(),
            ui.tint(palette.tier[tier]),
            ui.frame({ maxWidth: share * metrics.barWidth }),
          ]}
        />
      ))}
    </HStack>
  );

  const mealColor = meal?.isLate ? palette.alert : palette.muted;
  const countdown = (
    <>
      {meal && ticking && (
        <HStack spacing={spacing.xs}>
          <ui.Image
            systemName="fork.knife"
            size={fontSize.caption}
            color={mealColor}
          />
          <Text modifiers={styleText(fontSize.body, mealColor)}>
            {meal.text}
          </Text>
          <Spacer minLength={0} />
          {!meal.isLate && (
            <Text
              timerInterval={toRange({
                startMs: Math.min(ticking.startMs, meal.deadlineMs),
                endMs: meal.deadlineMs,
              })}
              countsDown
              modifiers={styleText(fontSize.body, palette.text, true).concat(
                fixedTimer,
              )}
            />
          )}
        </HStack>
      )}
      {shift.breakStartMs !== null && (
        <HStack spacing={spacing.xs}>
          <Text modifiers={detail}>Unpaid break</Text>
          <Spacer minLength={0} />
          <Text
            date={new Date(shift.breakStartMs)}
            dateStyle="timer"
            modifiers={styleText(fontSize.body, palette.text, true).concat(
              fixedTimer,
            )}
          />
        </HStack>
      )}
    </>
  );

  const body = (
    <VStack alignment="leading" spacing={spacing.sm}>
      <HStack spacing={spacing.sm}>
        {renderWorked(styleText(fontSize.timer, palette.text, true))}
        <Spacer minLength={0} />
        <Text modifiers={detail.concat(ui.fixedSize())}>
          {shift.tierChangeTexts[0] ?? shift.startText}
        </Text>
      </HStack>
      {bar}
      {countdown}
    </VStack>
  );
  const tint = ui.activityBackgroundTint(palette.background);
  const inset = [ui.padding({ horizontal: spacing.xs })];

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={spacing.sm}
        modifiers={[ui.padding({ all: spacing.lg }), tint]}
      >
        <HStack spacing={spacing.sm}>
          {mark}
          {title}
          <Spacer minLength={0} />
          {tag}
        </HStack>
        {body}
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[ui.padding({ all: spacing.sm }), tint]}
      >
        <HStack spacing={spacing.xs}>
          {title}
          <Spacer minLength={0} />
          {shortTag}
        </HStack>
        {renderWorked(styleText(fontSize.timer, palette.text, true))}
      </VStack>
    ),
    compactLeading: shortTag,
    compactTrailing: renderWorked(
      styleText(fontSize.body, palette.text, true).concat(fixedTimer),
    ),
    minimal: shortTag,
    expandedLeading: <HStack modifiers={inset}>{title}</HStack>,
    expandedTrailing: <HStack modifiers={inset}>{tag}</HStack>,
    expandedBottom: <VStack modifiers={inset}>{body}</VStack>,
  };
}
