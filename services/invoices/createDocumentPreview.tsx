import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { lightColors } from '../../styles/colors';
import { applyPrintTheme, getDocumentScreenWidth } from '../../styles/print';
import type {
  DocumentPreviewProps,
  InvoiceServices,
} from '../../models/services/invoiceServices';
import type { PrintFont } from '../../styles/print';

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: lightColors.transparent },
});

export function createDocumentPreview(
  loadFonts: () => Promise<PrintFont[]>,
): InvoiceServices['DocumentPreview'] {
  return function DocumentPreview({ document }: DocumentPreviewProps) {
    const [fonts, setFonts] = useState<PrintFont[] | null>(null);
    useEffect(() => {
      loadFonts().then(setFonts, () => setFonts([]));
    }, []);

    if (!fonts) {
      return null;
    }
    const viewport = `<meta name="viewport" content="width=${getDocumentScreenWidth(document.paperSize)}">`;
    return (
      <WebView
        accessibilityLabel={document.title}
        source={{ html: applyPrintTheme(document.html, fonts, viewport) }}
        originWhitelist={['*']}
        javaScriptEnabled={false}
        dataDetectorTypes={['none']}
        textZoom={100}
        style={styles.webView}
      />
    );
  };
}
