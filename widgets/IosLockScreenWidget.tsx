import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { SwiftUiGlobals, WidgetContent, WidgetProps } from './types';

/** The system colors it. Unlike the Live Activity, it follows a shift of any length. */
export default function IosLockScreenWidget(
  props: WidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const ui = globalThis as unknown as SwiftUiGlobals;
  const { Text, VStack, ZStack } = ui;
  const { frame, theme } = JSON.parse(props.json) as WidgetContent;
  const { shift, hours, message } = frame;
  const { fontSize, spacing, minimumTextScale } = theme.metrics;
  const surface = [
    ui.widgetURL(frame.url),
    ui.containerBackground('clear', 'widget'),
  ];

  const styleText = (size: number, isBold = false) => [
    ui.font({ size, weight: isBold ? 'semibold' : 'regular' }),
    ui.monospacedDigit(),
    ui.lineLimit(1),
    ui.minimumScaleFactor(minimumTextScale),
  ];
  const renderTime = (modifiers: typeof surface) =>
    shift?.ticking ? (
      <Text
        timerInterval={{
          lower: new Date(shift.ticking.startMs),
          upper: new Date(shift.ticking.endMs),
        }}
        countsDown={false}
        modifiers={modifiers}
      />
    ) : (
      <Text modifiers={modifiers}>{shift?.workedText ?? hours.dayText}</Text>
    );

  if (environment.widgetFamily === 'accessoryInline') {
    const offText = message ? frame.title : `${hours.dayText} today`;
    return (
      <Text modifiers={surface}>
        {shift ? `${shift.shortLabel} · ` : offText}
        {shift && renderTime([])}
      </Text>
    );
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={surface}>
        <ui.AccessoryWidgetBackground />
        {message ? (
          <ui.Image systemName="clock" size={fontSize.timer} />
        ) : (
          <VStack
            spacing={0}
            modifiers={[ui.padding({ horizontal: spacing.xs })]}
          >
            <Text modifiers={styleText(fontSize.caption)}>
              {shift?.shortLabel ?? hours.dayLabel}
            </Text>
            {renderTime(
              styleText(fontSize.body, true).concat(
                ui.multilineTextAlignment('center'),
              ),
            )}
          </VStack>
        )}
      </ZStack>
    );
  }

  const meal = shift?.meal?.isLate ? null : shift?.meal;
  const nextEvent = meal?.text ?? shift?.tierChangeTexts[0] ?? shift?.startText;
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        ui.frame({ maxWidth: Infinity, alignment: 'leading' }),
      ].concat(surface)}
    >
      <Text
        modifiers={[
          ui.font({ size: fontSize.body, weight: 'semibold' }),
          ui.lineLimit(1),
        ]}
      >
        {frame.title}
      </Text>
      {message ? (
        <Text modifiers={[ui.font({ size: fontSize.caption })]}>{message}</Text>
      ) : (
        <>
          <ui.HStack spacing={spacing.xs}>
            {shift && (
              <Text modifiers={styleText(fontSize.title, true)}>
                {shift.shortLabel}
              </Text>
            )}
            {renderTime(styleText(fontSize.title, true))}
          </ui.HStack>
          <Text modifiers={styleText(fontSize.caption)}>
            {nextEvent ?? `${hours.dayLabel} · week ${hours.weekText}`}
          </Text>
        </>
      )}
    </VStack>
  );
}
