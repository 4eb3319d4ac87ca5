import type { Command } from 'commander';

import { eraseConsent } from '../consents/erase';
import { publishNotice } from '../consents/notices';
import { encodingOption, type FileOptions, readTextFile } from './files';
import { withRegistry } from './run';
import { counted, print } from './terminal';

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
