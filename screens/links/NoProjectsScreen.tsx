import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useSettings } from '../../context/useSettings';

type Props = { variant: 'pushed' | 'modal'; title: string };

export default function NoProjectsScreen(props: Props) {
  const navigation = useNavigation();
  const { isOnboarded } = useSettings();

  return (
    <Screen {...props}>
      <EmptyState
        icon="clock"
        title="Add your first project"
        message="Set the rate once. After that, clocking in is one tap."
        action={
          isOnboarded
            ? {
                label: 'Create project',
                icon: 'plus',
                onPress: () => navigation.navigate('ProjectEdit', {}),
              }
            : { label: 'Get started', onPress: () => navigation.goBack() }
        }
      />
    </Screen>
  );
}
