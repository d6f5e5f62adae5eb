import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.8;

/** Appears near the limit. Counts UTF-16 units of the trimmed text, as the schemas and rules do. */
export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { length } = text.trim();
  if (length < limit * VISIBLE_FROM_FRACTION) return null;
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'textSecondary'} align="right">
      {`${length.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
    </Text>
  );
}
