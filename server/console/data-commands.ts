import { type Command, Option } from 'commander';

import { eraseConsent } from '../consents/erase';
import { publishNotice } from '../consents/notices';
import { importShops } from '../import/shops';
import { importSpecs } from '../import/specs';
import { deleteShop, listShops } from '../shops/operator';
import { readTextFile } from './files';
import { counted, print, printTable, showProgress, withRegistry } from './terminal';

interface FileOptions {
  encoding?: string;
}

const encodingOption = (): Option => new Option('--encoding <name>', 'the text encoding, such as utf-8 or cp949');

const printFirst = (names: string[]): void =>
  print(names.length > 0 ? ['First read:', ...names].join('\n  ') : 'The list has no rows under its header.');

export function addImportCommands(program: Command): void {
  const imports = program.command('import').description('import a CSV list, whole or not at all');

  imports
    .command('shops <file>')
    .description('columns: region, market, shop, and optionally unit and market_id')
    .addOption(encodingOption())
    .addHelpText('after', '\nAn empty shop adds just the market. market_id tells two markets of one name apart.')
    .action((file: string, { encoding }: FileOptions) => {
      const text = readTextFile(file, encoding);
      return withRegistry(async (registry) => {
        const { added, known, newMarkets, newRegions, firstNames } = await importShops(registry, text, showProgress());
        print(
          `Added ${counted(added, 'shop')}, ${counted(newMarkets, 'market')} and ${counted(newRegions, 'region')}.`,
        );
        if (known > 0) print(`Already known, and left unchanged: ${counted(known, 'shop')}.`);
        printFirst(firstNames);
      });
    });

  imports
    .command('specs <file>')
    .description('extinguisher specs; columns: label, max_volume_l')
    .addOption(encodingOption())
    .action((file: string, { encoding }: FileOptions) => {
      const text = readTextFile(file, encoding);
      return withRegistry(async (registry) => {
        const { added, known, read } = await importSpecs(registry, text);
        print(`Added ${counted(added, 'spec')}.`);
        if (known > 0) print(`Already known, and left unchanged: ${counted(known, 'spec')}.`);
        printFirst(read.slice(0, 10));
      });
    });
}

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

export function addConsentCommands(program: Command): void {
  program
    .command('notice <privacy-file> <installation-file>')
    .description('publish a new version of the consent wording, from two text files')
    .addOption(encodingOption())
    .action((privacyFile: string, installationFile: string, { encoding }: FileOptions) => {
      const privacy = readTextFile(privacyFile, encoding);
      const installation = readTextFile(installationFile, encoding);
      return withRegistry(async (registry) =>
        print(`Published version ${await publishNotice(registry, privacy, installation)} of the consent wording.`),
      );
    });

  program
    .command('consent')
    .description("withdraw a shop's consent")
    .command('erase <shop-id>')
    .description('erase the signer details and evidence of every consent that the shop gave; this cannot be undone')
    .action((shopId: string) =>
      withRegistry(async (registry) => {
        const { shopName, consents, files } = await eraseConsent(registry, shopId);
        print(`${shopName} now has no consent. Erased ${counted(consents, 'consent')} and ${counted(files, 'file')}.`);
      }),
    );
}
