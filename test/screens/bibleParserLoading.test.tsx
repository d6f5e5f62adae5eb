import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

// A module is evaluated once per test file, so this test has a file of its own.
let mockIsParserLoaded = false;
jest.mock('bible-passage-reference-parser/esm/bcv_parser.js', () => {
  mockIsParserLoaded = true;
  return jest.requireActual('bible-passage-reference-parser/esm/bcv_parser.js');
});

it('loads the reference parser only when search opens', async () => {
  await renderApp('/bible?passage=Ps.117');
  await screen.findAllByRole('link');
  expect(mockIsParserLoaded).toBe(false);

  await press('Search the Bible');

  await screen.findByLabelText('Words or a reference');
  expect(mockIsParserLoaded).toBe(true);
});
