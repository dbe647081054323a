import Card from '../../../components/Card';
import Section from '../../../components/Section';
import { groupLinesByProject } from '../../../data/invoices/groupLinesByProject';
import TotalRows from '../TotalRows';
import LineCard from './LineCard';
import type { InvoiceContent } from '../../../models/records/invoiceContent';

type Props = { content: InvoiceContent };

export default function LineSections({ content }: Props) {
  return (
    <>
      {groupLinesByProject(content).map(({ title, lines }) => (
        <Section key={lines[0]?.projectId ?? ''} title={title ?? 'Lines'}>
          <LineCard lines={lines} />
        </Section>
      ))}
      <Card isPadded>
        <TotalRows content={content} />
      </Card>
    </>
  );
}
