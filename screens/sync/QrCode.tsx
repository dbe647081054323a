import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import type { ReactElement } from 'react';
import { size } from '../../styles/metrics';
import { qrCodeColors } from '../../styles/sync';

type Props = { text: string };

export default function QrCode({ text }: Props): ReactElement {
  const modules = toQR(text);
  const sideCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark
      ? `M${index % sideCount} ${Math.floor(index / sideCount)}h1v1h-1z`
      : '',
  );
  return (
    <Svg
      width={size.qrCode}
      height={size.qrCode}
      viewBox={`0 0 ${sideCount} ${sideCount}`}
    >
      <Path d={squares.join('')} fill={qrCodeColors.modules} />
    </Svg>
  );
}
