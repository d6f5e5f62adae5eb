import type { Helpline } from '@emmaus/contracts/curated/collections';

import { getRegionName } from '@/features/map/domain/regionNames';

const TEXT_INSTRUCTION = /^text\s+(?:["“']?(.+?)["”']?\s+to\s+)?(\+?\(?\d[\d ().-]*)$/i;

export interface HelplineGroup {
  title: string;
  helplines: Helpline[];
}

export interface TextMessage {
  phoneNumber: string;
  /** The word that the helpline expects as the first message. */
  keyword: string | null;
}

function getGroupTitle(countryCode: string | null): string {
  return countryCode === null ? 'Anywhere in the world' : getRegionName(countryCode);
}

/** One group for each country: `ownCountryCode` first, then worldwide, then the others by name. */
export function groupHelplines(
  helplines: Helpline[],
  ownCountryCode: string | null,
): HelplineGroup[] {
  const sortedCodes = helplines
    .map(({ countryCode }) => countryCode)
    .sort((first, second) => getGroupTitle(first).localeCompare(getGroupTitle(second)));
  return [...new Set([ownCountryCode, null, ...sortedCodes])]
    .map((countryCode) => ({
      title: getGroupTitle(countryCode),
      helplines: helplines.filter((helpline) => helpline.countryCode === countryCode),
    }))
    .filter((group) => group.helplines.length > 0);
}

/** Reads "Text 988" or "Text START to 678678". Any other wording gives `null`. */
export function parseTextInstruction(instruction: string): TextMessage | null {
  const [, keyword = null, phoneNumber] = instruction.match(TEXT_INSTRUCTION) ?? [];
  return phoneNumber ? { phoneNumber, keyword } : null;
}
