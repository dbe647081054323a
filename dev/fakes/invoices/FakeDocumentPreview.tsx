import { strFromU8 } from 'fflate';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import { spacing } from '../../../styles/metrics';
import { applyPrintTheme, getDocumentScreenWidth } from '../../../styles/print';
import { printFontSources } from '../../../styles/printFonts';
import type { DocumentPreviewProps } from '../../../models/services/invoiceServices';
import type { PrintFont } from '../../../styles/print';

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  printButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});

/** In a browser, a font module is the font's URL. */
function fetchFonts(): Promise<PrintFont[]> {
  return Promise.all(
    printFontSources.map(async ({ weight, source }) => {
      const response = await fetch(String(source));
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { weight, base64: btoa(strFromU8(bytes, true)) };
    }),
  );
}

function BrowserDocumentPreview({ document }: DocumentPreviewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [fonts, setFonts] = useState<PrintFont[]>([]);
  useEffect(() => {
    fetchFonts().then(setFonts, console.error);
  }, []);

  const width = getDocumentScreenWidth(document.paperSize);
  const scale = Math.max(size.width, 1) / width;
  return (
    <View
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <iframe
        ref={frameRef}
        title={document.title}
        sandbox="allow-same-origin allow-modals"
        srcDoc={applyPrintTheme(
          document.html,
          fonts,
          '<style>html{scrollbar-width:none}</style>',
        )}
        style={{
          position: 'absolute',
          width,
          height: size.height / scale,
          border: 0,
          colorScheme: 'light',
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
      <View style={styles.printButton}>
        <Button
          label="Print"
          icon="printer"
          variant="secondary"
          isCompact
          onPress={() => frameRef.current?.contentWindow?.print()}
        />
      </View>
    </View>
  );
}

/** An iframe with the browser's print dialog in the preview, and an empty view in Jest. */
export default function FakeDocumentPreview({
  document,
}: DocumentPreviewProps) {
  return Platform.OS === 'web' ? (
    <BrowserDocumentPreview document={document} />
  ) : (
    <View accessibilityLabel={document.title} />
  );
}
