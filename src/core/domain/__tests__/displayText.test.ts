import { getInitial, isolateText } from '../displayText';

describe('isolateText', () => {
  it('isolates right-to-left text', () => {
    expect(isolateText('مريم')).toBe('\u2068مريم\u2069');
  });

  it('drops a direction override', () => {
    expect(isolateText('Ana\u202E')).toBe('Ana');
  });
});

it.each([
  ['josé', 'J'],
  ['李明', '李'],
  ['🏳️‍🌈 Ana', 'A'],
  ['🙏🙏', ''],
])('takes the initial of %s as %j', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
