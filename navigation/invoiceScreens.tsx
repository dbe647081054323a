import InvoiceBuilderScreen from '../screens/invoices/InvoiceBuilderScreen';
import InvoiceDetailScreen from '../screens/invoices/InvoiceDetailScreen';
import InvoicePreviewScreen from '../screens/invoices/InvoicePreviewScreen';
import InvoiceReminderScreen from '../screens/invoices/InvoiceReminderScreen';
import BusinessProfileScreen from '../screens/invoices/settings/BusinessProfileScreen';
import InvoiceBrandingScreen from '../screens/invoices/settings/InvoiceBrandingScreen';
import InvoiceDefaultsScreen from '../screens/invoices/settings/InvoiceDefaultsScreen';
import NextInvoiceNumberScreen from '../screens/invoices/settings/NextInvoiceNumberScreen';
import { Stack } from './stack';

export const invoiceScreens = (
  <>
    <Stack.Screen name="InvoiceBuilder" component={InvoiceBuilderScreen} />
    <Stack.Screen name="InvoicePreview" component={InvoicePreviewScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="InvoiceReminder" component={InvoiceReminderScreen} />
    <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
    <Stack.Screen name="InvoiceBranding" component={InvoiceBrandingScreen} />
    <Stack.Screen
      name="NextInvoiceNumber"
      component={NextInvoiceNumberScreen}
    />
    <Stack.Screen name="InvoiceDefaults" component={InvoiceDefaultsScreen} />
  </>
);
