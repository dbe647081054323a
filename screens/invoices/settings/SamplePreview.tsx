import { View } from 'react-native';
import { createUseStyles } from '../../../context/createUseStyles';
import { useServices } from '../../../context/useServices';
import { useGetSampleInvoiceQuery } from '../../../store/invoicesApi';
import { radius } from '../../../styles/metrics';
import { SAMPLE_PREVIEW_ASPECT_RATIO } from '../../../styles/print';
import QueryView from '../../shared/QueryView';

const useStyles = createUseStyles(({ colors }) => ({
  frame: {
    aspectRatio: SAMPLE_PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.segmentTrack,
  },
}));

/** The top of a sample invoice, which follows each change of the settings. */
export default function SamplePreview() {
  const styles = useStyles();
  const { DocumentPreview } = useServices();
  const query = useGetSampleInvoiceQuery();

  return (
    <QueryView query={query}>
      {document => (
        <View style={styles.frame}>
          <DocumentPreview document={document} />
        </View>
      )}
    </QueryView>
  );
}
