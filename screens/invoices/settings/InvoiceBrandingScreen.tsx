import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import ColorPicker from '../../../components/ColorPicker';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import SelectRow from '../../../components/SelectRow';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../context/useServices';
import { useSettings } from '../../../context/useSettings';
import { LAYOUT_LABELS } from '../../../data/invoices/labels';
import { getPaperSize } from '../../../data/print/geometry';
import { PAPER_SIZES } from '../../../models/print';
import { INVOICE_LAYOUTS } from '../../../models/records/invoiceSettings';
import { useSettingsUpdate } from '../../settings/useSettingsUpdate';
import LogoRow from './LogoRow';
import SamplePreview from './SamplePreview';

const PAPER_LABELS = { letter: 'US Letter', a4: 'A4' };
const LAYOUT_OPTIONS = INVOICE_LAYOUTS.map(value => ({
  value,
  label: LAYOUT_LABELS[value],
}));

export default function InvoiceBrandingScreen() {
  const navigation = useNavigation();
  const { regionCode } = useServices().locale;
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const paperOptions = [
    {
      value: null,
      label: `By region (${PAPER_LABELS[getPaperSize(null, regionCode)]})`,
    },
    ...PAPER_SIZES.map(value => ({ value, label: PAPER_LABELS[value] })),
  ];

  return (
    <Screen variant="pushed" title="Invoice design">
      <SamplePreview />
      <Card isPadded>
        <SegmentedControl
          accessibilityLabel="Layout"
          options={LAYOUT_OPTIONS}
          value={settings.invoiceLayout}
          onChange={invoiceLayout => updateSettings({ invoiceLayout })}
        />
        <ColorPicker
          value={settings.invoiceColor}
          onChange={invoiceColor => updateSettings({ invoiceColor })}
        />
      </Card>
      <Section footnote="Invoices that you have already sent keep their design.">
        <Card>
          <LogoRow />
          <Row
            title="Your details and how to pay"
            subtitle={settings.paymentInstructions.split('\n', 1)[0]}
            hasChevron
            onPress={() => navigation.navigate('BusinessProfile')}
          />
          <SelectRow
            label="Paper"
            options={paperOptions}
            value={settings.paperSize}
            onChange={paperSize => updateSettings({ paperSize })}
          />
          <SwitchRow
            label="Time sheet page"
            description="In, out, breaks and hours by tier"
            value={settings.hasInvoiceTimeSheet}
            onChange={hasInvoiceTimeSheet =>
              updateSettings({ hasInvoiceTimeSheet })
            }
          />
        </Card>
      </Section>
    </Screen>
  );
}
