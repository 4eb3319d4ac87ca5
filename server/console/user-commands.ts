import { type Role, ROLES } from '@domain';
import { type Command, Option } from 'commander';

import { addUser, listUsers, PASSWORD_RULE, requireUser, setPassword, setUserActive } from '../accounts/users';
import { askForPassword } from './password-prompt';
import { withRegistry } from './run';
import { print, printTable } from './terminal';

const PASSWORD_HELP = `\nThe password is asked for, or read from standard input. ${PASSWORD_RULE}`;

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage accounts');

  user
    .command('add <email>')
    .description('add an account')
    .addOption(new Option('--role <role>', 'what the account may do').choices(ROLES).makeOptionMandatory())
    .requiredOption('--name <name>', 'the name that the app shows')
    .addHelpText('after', PASSWORD_HELP)
    .action((email: string, { role, name }: { role: Role; name: string }) =>
      withRegistry(async (registry) => {
        const added = await addUser(registry, { email, role, displayName: name, password: await askForPassword() });
        print(`Added ${added.role} ${added.email}.`);
      }),
    );

  user
    .command('list')
    .description('list the accounts')
    .action(() =>
      withRegistry(async (registry) => {
        const users = await listUsers(registry);
        printTable([
          ['email', 'role', 'state', 'name'],
          ...users.map((one) => [one.email, one.role, one.active ? 'active' : 'disabled', one.displayName]),
        ]);
      }),
    );

  for (const [name, active, description] of [
    ['disable', false, 'refuse an account from its next request on'],
    ['enable', true, 'let a disabled account work again'],
  ] as const)
    user
      .command(`${name} <email>`)
      .description(description)
      .action((email: string) =>
        withRegistry(async (registry) => {
          await setUserActive(registry, email, active);
          print(`${email} is ${name}d.`);
        }),
      );

  user
    .command('password <email>')
    .description('set a new password, which signs the account out everywhere')
    .addHelpText('after', PASSWORD_HELP)
    .action((email: string) =>
      withRegistry(async (registry) => {
        await requireUser(registry.database.db, email);
        await setPassword(registry, email, await askForPassword());
        print(`${email} has a new password, and is signed out everywhere.`);
      }),
    );
}
