import { MINUTE_MS } from '@emmaus/contracts/time';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getErrorCode } from '@/core/domain/AppError';
import {
  createMessagesSource,
  MESSAGE_PAGE_SIZE,
  sendMessage,
} from '@/features/chat/data/message.repository';

import {
  countMessageQuotaUses,
  DISCUSSION_ID,
  listMessageTexts,
  seedHomily,
} from '../support/chatFixtures';
import { createMemberClient, type MemberClient } from '../support/client';

const SEND_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * The emulator runs every listener's query again on each write, so only some members listen during
 * the run. All of them read the whole history afterwards.
 */
const LISTENER_COUNT = 5;

interface Outage {
  lostPart: 'request' | 'response';
  isRetried: boolean;
}

/** The outages in each cycle of 13 messages. A prime length spreads them over all members. */
const OUTAGE_CYCLE_LENGTH = 13;
const OUTAGES: Record<number, Outage> = {
  2: { lostPart: 'request', isRetried: true },
  6: { lostPart: 'response', isRetried: true },
  10: { lostPart: 'request', isRetried: false },
};

/** Fails the next `sendMessage` request of each message id in `outagesById`. */
function injectOutages(outagesById: Map<string, Outage>) {
  const sendRequest = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (!String(url).endsWith('/sendMessage')) return sendRequest(url, init);

    const { messageId } = JSON.parse(String(init?.body)).data;
    const outage = outagesById.get(messageId);
    if (!outage) return sendRequest(url, init);

    outagesById.delete(messageId);
    if (outage.lostPart === 'response') await sendRequest(url, init);
    throw new TypeError('Network request failed');
  });
}

/** Reports the texts of each snapshot, oldest first. */
function subscribeToTexts(
  member: MemberClient,
  rowLimit: number,
  onTexts: (texts: string[]) => void,
) {
  return createMessagesSource(member, DISCUSSION_ID, rowLimit).subscribe({
    onData: (messages) => onTexts(messages.map(({ text }) => text).reverse()),
    onDisconnect() {},
    onError(error) {
      throw error;
    },
  });
}

function fetchTexts(member: MemberClient, rowLimit: number): Promise<string[]> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToTexts(member, rowLimit, (texts) => {
      unsubscribe();
      resolve(texts);
    });
  });
}

/** Returns whether the server acknowledged the message. Its id is also its text. */
async function sendThroughOutage(member: MemberClient, messageId: string, outage?: Outage) {
  const message = { roomId: DISCUSSION_ID, messageId, text: messageId };
  try {
    await sendMessage(member, message, Date.now() + SEND_TIMEOUT_MS);
    return true;
  } catch (error) {
    if (!outage || getErrorCode(error) !== 'unreachable') throw error;
    await enableNetwork(member.firestore);
    if (outage.isRetried) await sendMessage(member, message, Date.now() + SEND_TIMEOUT_MS);
    return outage.isRetried;
  }
}

/**
 * All members send at once in one discussion, while their requests, responses and listeners are cut
 * off and restored. Every count of `faults` is 0 in a correct run.
 */
export async function runChatStress(memberCount: number, messagesPerMember: number) {
  const members = await Promise.all(
    Array.from({ length: memberCount }, () => createMemberClient()),
  );
  await seedHomily(members);

  const observedOrders: string[][] = [];
  const acknowledgedIds: string[] = [];
  const outagesById = new Map<string, Outage>();
  const fetchSpy = injectOutages(outagesById);
  const unsubscribers = members
    .slice(0, LISTENER_COUNT)
    .map((member) =>
      subscribeToTexts(member, MESSAGE_PAGE_SIZE, (texts) => observedOrders.push(texts)),
    );

  async function sendMessages(member: MemberClient, memberIndex: number) {
    for (let index = 0; index < messagesPerMember; index += 1) {
      const sequenceNumber = memberIndex * messagesPerMember + index;
      const messageId = `message-${sequenceNumber}`;
      const outage = OUTAGES[sequenceNumber % OUTAGE_CYCLE_LENGTH];
      if (outage) {
        outagesById.set(messageId, outage);
        await disableNetwork(member.firestore);
      }
      if (await sendThroughOutage(member, messageId, outage)) acknowledgedIds.push(messageId);
    }
  }

  try {
    await Promise.all(members.map(sendMessages));
  } finally {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    fetchSpy.mockRestore();
  }

  const storedTexts = await listMessageTexts(DISCUSSION_ID);
  const histories = await Promise.all(
    members.map((member) => fetchTexts(member, storedTexts.length + 1)),
  );
  const quotaUses = await Promise.all(members.map(({ id }) => countMessageQuotaUses(id)));
  const storedIndexes = new Map(storedTexts.map((text, index) => [text, index]));
  const isInStoredOrder = (texts: string[]) =>
    texts
      .slice(1)
      .every((text, index) => storedIndexes.get(texts[index]!)! < storedIndexes.get(text)!);

  return {
    acknowledgedCount: acknowledgedIds.length,
    faults: {
      lostCount: acknowledgedIds.filter((id) => !storedIndexes.has(id)).length,
      duplicateCount: storedTexts.length - storedIndexes.size,
      unacknowledgedStoredCount: storedTexts.filter((text) => !acknowledgedIds.includes(text))
        .length,
      extraQuotaUseCount: quotaUses.reduce((sum, count) => sum + count) - storedTexts.length,
      misorderedSnapshotCount: observedOrders.filter((texts) => !isInStoredOrder(texts)).length,
      divergentHistoryCount: histories.filter((texts) => texts.join() !== storedTexts.join())
        .length,
    },
  };
}
