import { screen } from '@testing-library/react-native';

import { createNoteValues } from '../store/storeHelpers';
import { pressButton, pressRadio } from '../support/events';
import { getListedCitations } from '../support/queries';
import { enterQuery, renderSearchPanel } from '../support/search';

it('omits a matching note whose section is outside the scope', async () => {
  await renderSearchPanel(createNoteValues({ 'X-1': 'Compare with due process' }));

  await pressRadio('Bill of Rights');
  await enterQuery('due process');

  expect(getListedCitations()).toEqual(['Art. III, Sec. 1']);
});

it('counts the notes that the scope hides', async () => {
  await renderSearchPanel(createNoteValues({ 'X-1': 'Recite' }));

  await pressRadio('Economy');
  await enterQuery('recite');

  expect(screen.getByText('Found 1 note outside it.')).toBeOnTheScreen();
});

describe('five matching notes', () => {
  beforeEach(async () => {
    const bodies = ['I', 'IV-1', 'V-1', 'X-1', 'XI-1'].map((sectionId) => [sectionId, 'Recite']);
    await renderSearchPanel(createNoteValues(Object.fromEntries(bodies)));
    await enterQuery('recite');
  });

  it('lists three at first', () => {
    expect(getListedCitations()).toHaveLength(3);
  });

  it('lists all on request', async () => {
    await pressButton('Show 2 more notes');

    expect(getListedCitations()).toHaveLength(5);
  });
});
