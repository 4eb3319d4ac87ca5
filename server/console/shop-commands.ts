import type { Command } from 'commander';

import { deleteShop, listShops } from '../shops/operator';
import { withRegistry } from './run';
import { print, printTable } from './terminal';

export function addShopCommands(program: Command): void {
  const shop = program.command('shop').description('list or delete shops');

  shop
    .command('list [text]')
    .description('list the shops with their ids, or those whose name contains the text')
    .action((text?: string) =>
      withRegistry(async (registry) => {
        const shops = await listShops(registry, text);
        printTable([
          ['id', 'region', 'market', 'shop', 'unit'],
          ...shops.map(({ id, region, market, name, unitNo }) => [id, region, market, name, unitNo ?? '']),
        ]);
      }),
    );

  shop
    .command('delete <id>')
    .description('delete a shop that has no sensor')
    .action((id: string) => withRegistry(async (registry) => print(`Deleted ${await deleteShop(registry, id)}.`)));
}
