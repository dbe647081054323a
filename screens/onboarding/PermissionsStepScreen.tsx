import PermissionCard from '../settings/PermissionCard';
import OnboardingStep from './OnboardingStep';

export default function PermissionsStepScreen() {
  return (
    <OnboardingStep
      name="OnboardingPermissions"
      title="Let it do more for you"
      message="All three are optional. Skip any of them, and you’ll be asked when a feature needs it."
    >
      <PermissionCard />
    </OnboardingStep>
  );
}
