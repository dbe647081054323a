import { render, screen } from '@testing-library/react-native';
import CardList from './CardList';
import Row from './Row';
import SwipeableRow from './SwipeableRow';
import Text from './Text';
import UiProvider from './UiProvider';
import type { CardListSection } from './CardList';

function renderList(sections: CardListSection<string>[]) {
  return render(
    <CardList
      sections={sections}
      getKey={title => title}
      renderItem={title => (
        <SwipeableRow actions={[{ label: 'Delete', onPress: jest.fn() }]}>
          <Row title={title} />
        </SwipeableRow>
      )}
      empty={<Text>No receipts</Text>}
    />,
    { wrapper: UiProvider },
  );
}

test('omits the header of a section without items', async () => {
  await renderList([
    { key: 'january', title: 'January', items: ['Parking'] },
    { key: 'february', title: 'February', items: [] },
  ]);

  expect(await screen.findByText('Parking')).toBeOnTheScreen();
  expect(screen.getByRole('heading')).toHaveTextContent('January');
});

test('shows the empty state when no section has items', async () => {
  await renderList([{ key: 'january', title: 'January', items: [] }]);

  expect(screen.getByText('No receipts')).toBeOnTheScreen();
});
