import Screen from '../../components/Screen';
import { useServices } from '../../context/useServices';
import { useGetTimeCardDocumentQuery } from '../../store/timeCardApi';
import QueryView from '../shared/QueryView';
import ShareTimeCardButton from './ShareTimeCardButton';
import type { ScreenProps } from '../../models/routes/routes';

const HEADER = { variant: 'pushed', title: 'Preview' } as const;

export default function TimeCardPreviewScreen({
  route: { params },
}: ScreenProps<'TimeCardPreview'>) {
  const { DocumentPreview } = useServices();
  const query = useGetTimeCardDocumentQuery(params);

  return (
    <QueryView query={query} screen={HEADER}>
      {document => (
        <Screen
          {...HEADER}
          body="fixed"
          footer={<ShareTimeCardButton request={params} />}
        >
          <DocumentPreview document={document} />
        </Screen>
      )}
    </QueryView>
  );
}
