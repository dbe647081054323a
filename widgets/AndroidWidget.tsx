import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type {
  AndroidWidgetProps,
  ComposeGlobals,
  WidgetContent,
} from './types';
import type { ShiftView } from '../models/snapshot';

/**
 * Nothing here ticks or changes at midnight, so each figure says when it was true.
 * Glance has no weights or gaps, and draws at most 10 children of a container.
 */
export default function AndroidWidget(
  props: AndroidWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const ui = globalThis as unknown as ComposeGlobals;
  const { Box, Column, Row, Spacer, Text } = ui;
  const { frame, theme } = JSON.parse(props.json) as WidgetContent;
  const { shift, hours, message, clockInLinks } = frame;
  const { fontSize, spacing, radius } = theme.metrics;
  const isSmall = props.size === 'small';
  const isLarge = props.size === 'large';
  const palettes = theme.palettes[environment.colorScheme ?? 'light'];
  const palette = isSmall && shift ? palettes.hero : palettes.card;
  const chart = theme.metrics.chart[isLarge ? 'large' : 'medium'];

  const renderText = (
    text: string,
    size: number,
    color: string,
    isBold = false,
  ) => (
    <Text
      key={text}
      color={color}
      maxLines={1}
      style={{ fontSize: size, fontWeight: isBold ? 'bold' : 'normal' }}
    >
      {text}
    </Text>
  );
  const renderCaption = (text: string) =>
    renderText(text, fontSize.caption, palette.muted);
  const renderGap = (height: number) => (
    <Spacer modifiers={[ui.height(height)]} />
  );

  const renderTag = ({ state, label }: ShiftView) => (
    <Box
      modifiers={[
        ui.background(palette.tag[state].fill),
        ui.cornerRadius(radius.tag),
        ui.padding(spacing.sm, spacing.xxs, spacing.sm, spacing.xxs),
      ]}
    >
      {renderText(label, fontSize.caption, palette.tag[state].text, true)}
    </Box>
  );

  const renderButton = (label: string, url: string) => (
    <Column key={url} modifiers={[ui.fillMaxWidth()]}>
      {renderGap(spacing.xs)}
      <Box
        contentAlignment="center"
        modifiers={[
          ui.fillMaxWidth(),
          ui.height(theme.metrics.buttonHeight),
          ui.background(palette.button),
          ui.cornerRadius(radius.button),
          ui.padding(spacing.md, 0, spacing.md, 0),
          ui.openURL(url),
        ]}
      >
        {renderText(label, fontSize.body, palette.buttonText, true)}
      </Box>
    </Column>
  );

  const renderBar = (color: string, height: number) => (
    <Box
      key={color}
      modifiers={[
        ui.size(chart.barWidth, Math.ceil(height)),
        ui.background(color),
      ]}
    />
  );
  const week = (
    <Column>
      {renderCaption(`Week ${hours.weekText}`)}
      {renderGap(spacing.xs)}
      <Row verticalAlignment="bottom">
        {hours.days.map(day => (
          <Column
            key={day.name}
            horizontalAlignment="center"
            modifiers={[ui.width(chart.columnWidth)]}
          >
            <Column modifiers={[ui.cornerRadius(radius.bar)]}>
              {day.bars.length === 0 && renderBar(palette.track, spacing.xs)}
              {day.bars
                .map(bar =>
                  renderBar(
                    palette.tier[bar.tier],
                    bar.fraction * chart.height,
                  ),
                )
                .reverse()}
            </Column>
            {renderGap(spacing.xs)}
            {renderText(
              day.initial,
              fontSize.caption,
              day.isCurrent ? palette.text : palette.muted,
              day.isCurrent,
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );

  const renderFigure = (text: string) =>
    renderText(
      text,
      isLarge ? fontSize.large : fontSize.timer,
      palette.text,
      true,
    );

  const renderShift = (view: ShiftView) => {
    const isWholeDay = view.workedText === hours.dayText;
    const events = view.tierChangeTexts.concat(view.meal?.text ?? []);
    const dayTotals = isWholeDay ? [] : [`${hours.dayLabel} ${hours.dayText}`];
    const details = isLarge
      ? dayTotals.concat(view.startText, events)
      : [dayTotals[0] ?? view.startText].concat(events.slice(0, 1));
    return (
      <Column>
        {renderFigure(view.workedText)}
        {renderCaption(
          `${isWholeDay ? hours.dayLabel : 'Shift'}, as of ${frame.timeText}`,
        )}
        {renderGap(spacing.xs)}
        {renderTag(view)}
        {renderGap(spacing.xs)}
        {details.map(renderCaption)}
      </Column>
    );
  };

  const renderOffTheClock = () => (
    <Column modifiers={[ui.fillMaxWidth()]}>
      {renderFigure(hours.dayText)}
      {renderCaption(hours.dateText)}
      {renderGap(spacing.xs)}
      {isLarge
        ? clockInLinks.map(link =>
            renderButton(`Clock In · ${link.projectName}`, link.url),
          )
        : clockInLinks
            .slice(0, 1)
            .map(link => renderButton('Clock In', link.url))}
    </Column>
  );

  const hasChart = !isSmall && !message;
  const chartInset =
    hasChart && !isLarge
      ? chart.columnWidth * hours.days.length + spacing.md
      : 0;
  return (
    <Box
      modifiers={[
        ui.fillMaxSize(),
        ui.background(palette.background),
        ui.cornerRadius(radius.widget),
        ui.paddingAll(isLarge ? spacing.lg : spacing.md),
        ui.openURL(frame.url),
      ]}
    >
      {hasChart && (
        <Box
          contentAlignment={isLarge ? 'bottomCenter' : 'centerEnd'}
          modifiers={[ui.fillMaxSize()]}
        >
          {week}
        </Box>
      )}
      <Column
        verticalAlignment={isLarge && !message ? 'top' : 'center'}
        modifiers={[ui.fillMaxSize(), ui.padding(0, 0, chartInset, 0)]}
      >
        {renderText(frame.title, fontSize.title, palette.text, true)}
        {message ? (
          <Text color={palette.muted} style={{ fontSize: fontSize.body }}>
            {message}
          </Text>
        ) : null}
        {shift && renderShift(shift)}
        {!message && !shift && renderOffTheClock()}
      </Column>
    </Box>
  );
}
