import { Image } from 'react-native';
import markImage from '../assets/splash-icon.png';
import { size as sizes } from '../styles/metrics';

type Props = { size?: number };

export default function AppMark({ size = sizes.appMark }: Props) {
  return (
    <Image
      aria-hidden
      source={markImage}
      style={{ width: size, height: size }}
    />
  );
}
