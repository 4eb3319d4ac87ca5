import type { Command } from 'commander';

import { importShops } from '../import/shops';
import { importSpecs } from '../import/specs';
import { encodingOption, type FileOptions, readTextFile } from './files';
import { withRegistry } from './run';
import { counted, print, showProgress } from './terminal';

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
