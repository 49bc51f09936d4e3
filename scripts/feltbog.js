#!/usr/bin/env node
// The `feltbog` command of the installed package.
import { fileURLToPath } from 'node:url';
import { findNode, handOver, isNewEnough } from './node-24.js';

const main = new URL('../dist/server/src/cli/main.js', import.meta.url);

if (isNewEnough) await import(main.href);
else handOver(findNode(), [fileURLToPath(main), ...process.argv.slice(2)]);
