/** Returns the red, green and blue channels of a `#RRGGBB` color. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** Returns the opaque result of `foreground` at `alpha` over `background`. */
export function mixColors(
  foreground: string,
  background: string,
  alpha: number,
): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(
      channel * alpha + (backgroundChannels[index] ?? 0) * (1 - alpha),
    ),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
