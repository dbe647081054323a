import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useFormatter } from '../../context/useFormatter';
import { getErrorText } from '../../data/errors/getErrorText';
import { useGetDeviceSettingsQuery } from '../../store/coreApi';
import {
  useGetPerDiemCoverageQuery,
  useRefreshPerDiemRatesMutation,
} from '../../store/perDiemApi';
import QueryView from '../shared/QueryView';
import ZipLookupSection from './ZipLookupSection';
import type { ScreenProps } from '../../models/routes/routes';

export default function PerDiemRatesScreen({
  navigation,
}: ScreenProps<'PerDiemRates'>): ReactElement {
  const { formatDate } = useFormatter();
  const coverageQuery = useGetPerDiemCoverageQuery();
  const { data: deviceSettings } = useGetDeviceSettingsQuery();
  const [refreshRates, refresh] = useRefreshPerDiemRatesMutation();

  const handleAddressPress = () => {
    refresh.reset();
    navigation.navigate('ServerAddress');
  };

  return (
    <Screen
      variant="pushed"
      title="Per diem rates"
      footer={
        deviceSettings?.serverAddress === null ? (
          <Button
            variant="secondary"
            label="Add your server to refresh"
            onPress={handleAddressPress}
          />
        ) : (
          <Button
            label="Refresh rates"
            icon="refresh-cw"
            isLoading={refresh.isLoading}
            onPress={refreshRates}
          />
        )
      }
    >
      {refresh.isError && (
        <Banner
          tone="danger"
          title="Couldn’t refresh the rates"
          message={getErrorText(refresh.error)}
        />
      )}
      {refresh.isSuccess && (
        <Banner tone="success" title="You have your server’s latest rates" />
      )}
      <QueryView query={coverageQuery}>
        {({ from, to, downloadDate }) => (
          <Section
            title="Federal (GSA) rates"
            footnote="The rates come with the app, and change each October. Refreshing fetches newer ones from your own server, and sends none of your records."
          >
            <Card>
              <Row
                title="Dates covered"
                subtitle={`${formatDate(from, 'full')} – ${formatDate(to, 'full')}`}
              />
              <Row
                title="Last refreshed"
                detail={
                  downloadDate ? formatDate(downloadDate, 'full') : 'Never'
                }
              />
              <Row
                title="Server address"
                subtitle={deviceSettings?.serverAddress ?? undefined}
                detail={deviceSettings?.serverAddress ? undefined : 'Not set'}
                hasChevron
                onPress={handleAddressPress}
              />
            </Card>
          </Section>
        )}
      </QueryView>
      <ZipLookupSection />
    </Screen>
  );
}
