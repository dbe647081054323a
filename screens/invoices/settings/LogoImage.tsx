import { Image } from 'react-native';
import { createUseStyles } from '../../../context/createUseStyles';
import { radius, size } from '../../../styles/metrics';

const useStyles = createUseStyles(({ colors }) => ({
  logo: {
    width: size.glyphLarge,
    height: size.glyphLarge,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
}));

type Props = { uri: string };

export default function LogoImage({ uri }: Props) {
  const styles = useStyles();

  return <Image source={{ uri }} resizeMode="contain" style={styles.logo} />;
}
