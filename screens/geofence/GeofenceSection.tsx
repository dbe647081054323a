import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useFormatter } from '../../context/useFormatter';
import { formatCount } from '../../data/format/text';
import {
  useGetDeviceSettingsQuery,
  useSaveDeviceSettingsMutation,
} from '../../store/coreApi';
import { useGetGeofenceSelectionQuery } from '../../store/systemApi';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import { usePermissionStatus } from '../settings/usePermissionStatus';
import BackgroundLocationRow from './BackgroundLocationRow';
import type { TagProps } from '../../components/Tag';
import type { ProjectRegion } from '../../data/system/selectGeofences';

/** This device's switch, and which projects it watches. */
export default function GeofenceSection() {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const query = useGetGeofenceSelectionQuery();
  const { data: deviceSettings } = useGetDeviceSettingsQuery();
  const status = usePermissionStatus('backgroundLocation');
  const [saveDeviceSettings] = useSaveDeviceSettingsMutation();
  const { run } = useAction();
  const isGranted = status === 'granted';
  const isActive = isGranted && deviceSettings?.isGeofencingEnabled === true;

  const renderRegion = (region: ProjectRegion, tag: TagProps) => (
    <Row
      key={region.id}
      title={region.projectName}
      subtitle={`Within ${formatNumber(region.radiusMeters)} m`}
      tag={tag}
      hasChevron
      onPress={() =>
        navigation.navigate('ProjectEdit', { projectId: region.projectId })
      }
    />
  );

  return (
    <Section
      title="Clock in when you arrive"
      footnote="To add a project, edit it, set its location and turn on “Clock in when I arrive”."
    >
      <Card>
        <SwitchRow
          label="Use on this device"
          description={
            isGranted
              ? 'Turn it off on a device that doesn’t go to work with you.'
              : 'Needs your precise location all the time.'
          }
          value={isActive}
          isDisabled={!isGranted}
          onChange={isGeofencingEnabled =>
            run(() => saveDeviceSettings({ isGeofencingEnabled }).unwrap())
          }
        />
        {status && !isGranted && <BackgroundLocationRow />}
      </Card>
      {isActive && (
        <QueryView query={query}>
          {({ monitored, unmonitored }) => (
            <>
              {unmonitored.length > 0 && (
                <Banner
                  tone="warning"
                  title={`${formatCount(unmonitored.length, 'project')} won’t clock you in`}
                  message={`This device watches the ${monitored.length} you worked most recently. Archive finished ones to make room.`}
                />
              )}
              {monitored.length > 0 && (
                <Card>
                  {unmonitored.map(it =>
                    renderRegion(it, { label: 'Not watched', tone: 'warning' }),
                  )}
                  {monitored.map(it =>
                    renderRegion(it, { label: 'On', tone: 'success' }),
                  )}
                </Card>
              )}
            </>
          )}
        </QueryView>
      )}
    </Section>
  );
}
