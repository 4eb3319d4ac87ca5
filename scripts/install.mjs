// Installs the dependencies when any are missing. Plain JavaScript, since it runs before there is a compiler.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const npm = (args, stdio) => spawnSync(process.execPath, [process.env.npm_execpath, ...args], { stdio }).status;

if (!existsSync('node_modules/.package-lock.json')) process.exitCode = npm(['ci', '--include=dev'], 'inherit') ?? 1;
else if (npm(['ls', '--include=dev'], 'ignore') !== 0)
  process.exitCode = npm(['install', '--include=dev'], 'inherit') ?? 1;
