import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';

export default function MissingNameBanner() {
  const navigation = useNavigation();

  return (
    <Banner
      tone="info"
      icon="user"
      title="Your name isn’t on the card yet"
      action={{
        label: 'Add',
        onPress: () => navigation.navigate('BusinessProfile'),
      }}
    />
  );
}
