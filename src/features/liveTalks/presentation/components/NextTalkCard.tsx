export function NextTalkCard() {
  return null;
}
