import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { describeTerms } from '../../data/pay/describeTerms';
import { toTermsValues } from '../../data/pay/forms/termsForm';
import { summarizeTerms } from '../../data/pay/labels';
import { removeTerms } from '../../data/pay/termsHistory';
import { useProjectFields } from './useProjectFields';

/** A removal takes effect when the form is saved. */
export default function TermsHistory() {
  const formatter = useFormatter();
  const { control, setValues } = useProjectFields();
  const history = useWatch({ control, name: 'terms' });
  if (history.length < 2) {
    return null;
  }

  const describePeriod = (index: number): string => {
    const date = history[Math.max(index, 1)]?.effectiveFrom ?? '';
    return `${index === 0 ? 'Before' : 'From'} ${formatter.formatDate(date, 'full')}`;
  };

  const rules = history.map(terms => describeTerms(terms, formatter));

  const handleRemove = (index: number) => {
    const terms = removeTerms(history, index);
    const newLatest = index === history.length - 1 && terms.at(-1);
    setValues({ terms, ...(newLatest && toTermsValues(newLatest, formatter)) });
  };

  return (
    <Section
      title="Pay history"
      footnote="Each day uses the terms in effect on it. Removing a change reprices the work that isn’t invoiced yet."
    >
      <Card>
        {history
          .map((terms, index) => (
            <Row
              key={terms.effectiveFrom}
              title={summarizeTerms(terms, formatter)}
              subtitle={describePeriod(index)}
              trailing={
                <IconButton
                  icon="trash-2"
                  variant="plain"
                  tone="danger"
                  accessibilityLabel={`Remove terms: ${describePeriod(index)}`}
                  onPress={() => handleRemove(index)}
                />
              }
            >
              <Text variant="caption" color="muted">
                {rules[index] === rules[index - 1]
                  ? 'Other terms unchanged'
                  : rules[index]}
              </Text>
            </Row>
          ))
          .reverse()}
      </Card>
    </Section>
  );
}
