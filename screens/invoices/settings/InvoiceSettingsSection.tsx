import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import { useSettings } from '../../../context/useSettings';
import { LAYOUT_LABELS } from '../../../data/invoices/labels';
import { useGetNextInvoiceNumberQuery } from '../../../store/invoicesApi';
import SettingsLinkRow from '../../settings/SettingsLinkRow';

export default function InvoiceSettingsSection() {
  const navigation = useNavigation();
  const { invoiceLayout } = useSettings();
  const { data: nextNumber } = useGetNextInvoiceNumberQuery();

  return (
    <Section title="Invoices">
      <Card>
        <SettingsLinkRow
          icon="layout"
          color="blue"
          title="Invoice design"
          detail={LAYOUT_LABELS[invoiceLayout]}
          onPress={() => navigation.navigate('InvoiceBranding')}
        />
        <SettingsLinkRow
          icon="hash"
          color="purple"
          title="Next invoice number"
          detail={nextNumber?.toString()}
          onPress={() => navigation.navigate('NextInvoiceNumber')}
        />
        <SettingsLinkRow
          icon="bell"
          color="orange"
          title="Reminders and tax"
          onPress={() => navigation.navigate('InvoiceDefaults')}
        />
      </Card>
    </Section>
  );
}
