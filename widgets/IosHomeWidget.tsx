import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { SwiftUiGlobals, WidgetContent, WidgetProps } from './types';
import type { ShiftView } from '../models/snapshot';

export default function IosHomeWidget(
  props: WidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const ui = globalThis as unknown as SwiftUiGlobals;
  const { HStack, Link, Rectangle, Spacer, Text, VStack } = ui;
  const { frame, theme } = JSON.parse(props.json) as WidgetContent;
  const { shift, hours, message, clockInLinks } = frame;
  const { fontSize, spacing, radius } = theme.metrics;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLarge = environment.widgetFamily === 'systemLarge';
  const palettes = theme.palettes[environment.colorScheme ?? 'light'];
  const palette = isSmall && shift ? palettes.hero : palettes.card;
  // A tinted home screen draws every opaque fill in the color of the text.
  const isTinted =
    (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';

  const styleText = (size: number, color: string, isBold = false) => [
    ui.font({ size, weight: isBold ? 'semibold' : 'regular' }),
    ui.monospacedDigit(),
    ui.foregroundStyle(color),
    ui.lineLimit(1),
    ui.minimumScaleFactor(
      size > fontSize.title ? theme.metrics.minimumTextScale : 1,
    ),
  ];
  const fillShape = (color: string, cornerRadius: number) =>
    isTinted
      ? []
      : [ui.background(color, ui.shapes.roundedRectangle({ cornerRadius }))];
  const caption = styleText(fontSize.caption, palette.muted);
  const figure = styleText(
    isLarge ? fontSize.large : fontSize.timer,
    palette.text,
    true,
  );

  /** `elapsedMs` is the value at the start of the frame. */
  const renderTicking = (
    elapsedMs: number,
    endMs: number,
    modifiers = caption,
  ) => (
    <Text
      timerInterval={{
        lower: new Date(frame.timeMs - elapsedMs),
        upper: new Date(endMs),
      }}
      countsDown={false}
      modifiers={modifiers}
    />
  );

  const renderTotal = (label: string, totalMs: number, text: string) => (
    <HStack spacing={spacing.xs}>
      <Text modifiers={caption}>{label}</Text>
      {shift?.ticking ? (
        renderTicking(totalMs, shift.ticking.endMs)
      ) : (
        <Text modifiers={caption}>{text}</Text>
      )}
    </HStack>
  );

  const renderTag = ({ state, label }: ShiftView) => (
    <Text
      modifiers={styleText(
        fontSize.caption,
        palette.tag[state].text,
        true,
      ).concat(
        ui.fixedSize(),
        ui.padding({ horizontal: spacing.sm, vertical: spacing.xs }),
        fillShape(palette.tag[state].fill, radius.tag),
      )}
    >
      {label}
    </Text>
  );

  const renderButton = (label: string, url: string) => {
    const button = (
      <Text
        modifiers={styleText(fontSize.body, palette.buttonText, true).concat(
          ui.padding({ horizontal: spacing.md }),
          ui.frame({
            maxWidth: Infinity,
            minHeight: theme.metrics.buttonHeight,
            alignment: 'center',
          }),
          fillShape(palette.button, radius.button),
        )}
      >
        {label}
      </Text>
    );
    // A small widget is one tap target.
    return isSmall ? (
      button
    ) : (
      <Link key={url} destination={url}>
        {button}
      </Link>
    );
  };

  const renderChart = () => {
    const chart = theme.metrics.chart[isLarge ? 'large' : 'medium'];
    const renderBar = (color: string, height: number) => (
      <Rectangle
        key={color}
        modifiers={[
          ui.foregroundStyle(color),
          ui.frame({ width: chart.barWidth, height }),
        ]}
      />
    );
    return (
      <HStack alignment="bottom" spacing={0}>
        {hours.days.map(day => (
          <VStack
            key={day.name}
            spacing={spacing.xs}
            modifiers={[
              isLarge
                ? ui.frame({ maxWidth: Infinity })
                : ui.frame({ width: chart.columnWidth }),
              ui.accessibilityElement('ignore'),
              ui.accessibilityLabel(`${day.name}, ${day.text}`),
            ]}
          >
            <VStack
              spacing={0}
              modifiers={[ui.clipShape('roundedRectangle', radius.bar)]}
            >
              {day.bars.length === 0 && renderBar(palette.track, spacing.xs)}
              {day.bars
                .map(bar =>
                  renderBar(
                    palette.tier[bar.tier],
                    bar.fraction * chart.height,
                  ),
                )
                .reverse()}
            </VStack>
            <Text
              modifiers={styleText(
                fontSize.caption,
                day.isCurrent ? palette.text : palette.muted,
                day.isCurrent,
              )}
            >
              {day.initial}
            </Text>
          </VStack>
        ))}
      </HStack>
    );
  };

  const renderSchedule = ({ startText, tierChangeTexts, meal }: ShiftView) => (
    <VStack alignment="leading" spacing={spacing.xxs}>
      {[startText].concat(tierChangeTexts).map(text => (
        <Text key={text} modifiers={styleText(fontSize.body, palette.muted)}>
          {text}
        </Text>
      ))}
      {meal && (
        <Text
          modifiers={styleText(
            fontSize.body,
            meal.isLate ? palette.alert : palette.text,
            true,
          )}
        >
          {meal.text}
        </Text>
      )}
    </VStack>
  );

  const title = (
    <Text modifiers={styleText(fontSize.title, palette.text, true)}>
      {frame.title}
    </Text>
  );
  const nextEvent =
    shift?.meal?.text ?? shift?.tierChangeTexts[0] ?? shift?.startText;
  const weekTotal = renderTotal('Week', hours.weekMs, hours.weekText);
  const figures = shift ? (
    <VStack alignment="leading" spacing={0}>
      {shift.ticking ? (
        renderTicking(
          frame.timeMs - shift.ticking.startMs,
          shift.ticking.endMs,
          figure,
        )
      ) : (
        <Text modifiers={figure}>{shift.workedText}</Text>
      )}
      {renderTotal(hours.dayLabel, hours.dayMs, hours.dayText)}
      {!isSmall && !isLarge && <Text modifiers={caption}>{nextEvent}</Text>}
    </VStack>
  ) : (
    <VStack alignment="leading" spacing={0}>
      <Text modifiers={figure}>{hours.dayText}</Text>
      <Text modifiers={caption}>{hours.dayLabel}</Text>
    </VStack>
  );
  const firstLink = clockInLinks.at(0);
  const summary = (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[ui.frame({ maxWidth: Infinity, alignment: 'leading' })]}
    >
      {title}
      <Spacer minLength={0} />
      {figures}
      <Spacer minLength={spacing.xs} />
      {shift
        ? renderTag(shift)
        : firstLink && renderButton('Clock In', firstLink.url)}
    </VStack>
  );

  const renderContent = () => {
    if (message) {
      return (
        <VStack alignment="leading" spacing={spacing.sm}>
          <ui.Image
            systemName="clock"
            size={fontSize.timer}
            color={palette.tier.regular}
          />
          <Spacer minLength={0} />
          {title}
          <Text
            modifiers={[
              ui.font({ size: fontSize.body }),
              ui.foregroundStyle(palette.muted),
            ]}
          >
            {message}
          </Text>
        </VStack>
      );
    }
    if (isSmall) {
      return summary;
    }
    if (!isLarge) {
      return (
        <HStack spacing={spacing.md}>
          {summary}
          <VStack
            alignment="leading"
            spacing={0}
            modifiers={[
              ui.frame({
                width:
                  theme.metrics.chart.medium.columnWidth * hours.days.length,
              }),
            ]}
          >
            {weekTotal}
            <Spacer minLength={0} />
            {renderChart()}
          </VStack>
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={spacing.xs}>
        <HStack spacing={spacing.sm}>
          {title}
          <Spacer minLength={0} />
          {shift && renderTag(shift)}
        </HStack>
        {figures}
        <Spacer minLength={0} />
        {shift
          ? renderSchedule(shift)
          : clockInLinks.map(link =>
              renderButton(`Clock In · ${link.projectName}`, link.url),
            )}
        <Spacer minLength={0} />
        {weekTotal}
        {renderChart()}
      </VStack>
    );
  };

  // iOS 16 has neither content margins nor a container background.
  const surface = environment.widgetContentMargins
    ? [ui.containerBackground(palette.background, 'widget')]
    : [ui.padding({ all: spacing.lg }), ui.background(palette.background)];
  return (
    <VStack
      modifiers={[
        ui.frame({
          maxWidth: Infinity,
          maxHeight: Infinity,
          alignment: 'topLeading',
        }),
        ui.widgetURL((isSmall && firstLink?.url) || frame.url),
      ].concat(surface)}
    >
      {renderContent()}
    </VStack>
  );
}
