#!/usr/bin/env node
import { readdirSync } from 'node:fs';
import { Command } from 'commander';
import { PRODUCT_NAME } from '../domain/product.js';
import { Refusal } from '../domain/refusal.js';
import { UsageError } from '../server/usageError.js';

const COMMANDS = new URL('commands/', import.meta.url);

const program = new Command('naboplass').description(`Runs and operates ${PRODUCT_NAME}.`);
for (const file of readdirSync(COMMANDS).filter((name) => !name.endsWith('.test.js'))) {
  const { register } = await import(new URL(file, COMMANDS));
  register(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UsageError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exit(1);
}
