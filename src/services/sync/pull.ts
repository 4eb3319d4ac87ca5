import type { Meta } from '@domain';

import { getMeta } from '@/api/meta';
import { isUnsent } from '@/stores/records/outbox/item';
import type { Connection } from '@/stores/session/store';

import type { Context } from '../context';
import type { Unreachable } from '../types';
import { unreachable } from './deliver';

/** Brings the cache up to date, or with `everything` replaces it. Nothing is stored until the last page is here. */
export async function pull(context: Context, connection: Connection, everything: boolean): Promise<Unreachable | null> {
  const { cache, outbox, session, syncStatus } = context;
  const confirmed = outbox.items().filter((item) => !isUnsent(item));
  const since = everything ? null : cache.cursor();
  let pages: Meta[] = [];
  let received = 0;

  do {
    syncStatus.setState({ activity: 'downloading', received });
    const answer = await getMeta(connection.client, pages.at(-1)?.cursor ?? since);
    if (!answer.ok) return unreachable(answer.refusal);
    if (answer.value.reset) [pages, received] = [[], 0];
    pages.push(answer.value);
    received += answer.value.shops.length;
  } while (pages.at(-1)!.more);

  syncStatus.setState({ received });
  session.updateUser(pages.at(-1)!.user);
  const wasReset = pages[0]!.reset;
  await (since === null || wasReset ? cache.replace(pages, context.now()) : cache.update(pages, context.now()));
  if (cache.cursor() === null) return pull(context, connection, true);
  if (wasReset) syncStatus.setState({ wasReset });

  // The cache now holds these, or whatever became of them since.
  for (const item of confirmed) outbox.remove(item);
  return null;
}
