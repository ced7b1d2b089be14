import { randomUUID } from 'node:crypto';

import type { CoinBalance, ContributionInput } from '../../apps/mobile/src/api/generated';
import { createMember, type Member } from './member';

const PACK_COINS = 20;

export function publishPaidContribution(creator: Member, input: Partial<ContributionInput>) {
  return creator.publishContribution({
    title: 'Sew a flat spine',
    body: 'Wax the thread twice.',
    preview: 'The stitch that lets a book lie open.',
    access: 'coins',
    coinPrice: 5,
    ...input,
  });
}

/** Creates a member with a `balance` below 20, who buys one pack and spends the excess on `creator`. */
export async function createBuyer(balance: number, creator: Member): Promise<Member> {
  const buyer = await createMember();
  const receipt = `coins_${PACK_COINS}:${randomUUID()}`;
  await buyer.sendRequest('POST', '/coins/purchase', { store: 'app_store', receipt });
  const coinPrice = PACK_COINS - balance;
  const { id } = await publishPaidContribution(creator, { title: 'Mix wheat paste', coinPrice });
  await buyer.sendRequest('POST', '/coins/unlock', {
    contributionId: id,
    expectedPrice: coinPrice,
  });
  return buyer;
}

export async function getBalance(member: Member): Promise<number> {
  return (await member.sendRequest<CoinBalance>('GET', '/coins/balance')).balance;
}
