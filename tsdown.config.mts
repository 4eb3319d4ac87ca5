import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { 'sensor-registry': 'server/console/main.ts' },
  format: 'cjs',
  platform: 'node',
  target: 'node20',
  dts: false,
  // The web app is built into the same folder.
  clean: false,
  logLevel: 'warn',
});
