import { encodePassage } from '../passage';
import { parseTypedReference } from '../typedReference';

it.each([
  ['jn 3:16', ['John.3.16']],
  ['jn 3:', ['John.3']],
  ['1 Cor 13', ['1Cor.13']],
  ['Rom. 8:38-39', ['Rom.8.38,39']],
  ['1Sam 8:7, 18; Ps 23', ['1Sam.8.7,18', 'Ps.23']],
  ['Jude 5', ['Jude.1.5']],
  ['Genesis', ['Gen.1']],
  ['Gen 1:26-2:3', ['Gen.1.26']],
  ['John 3:16 for God so loved', ['John.3.16']],
  ['so loved the world', []],
  ['is it I', []],
  ['100%', []],
])('reads "%s" as %j', (query, expectedPassages) => {
  expect(parseTypedReference(query).passages.map(encodePassage)).toEqual(expectedPassages);
});

it('reports a deuterocanonical book as missing', () => {
  expect(parseTypedReference('Tobit 4')).toEqual({ passages: [], missingBookIds: ['Tob'] });
});
