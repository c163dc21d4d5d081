import { Argument, InvalidArgumentError } from 'commander';
import { integer, isId } from '../../domain/schemas/fields.js';
import { feeSchema } from '../../domain/schemas/marketplace.js';
import { operate } from '../operate.js';

const FEES = '0 to 30, with at most two decimals';

function readId(text) {
  const id = text.trim().toLowerCase();
  if (!isId(id)) throw new InvalidArgumentError('That is not an id.');
  return id;
}

function readLimit(text) {
  if (!integer(1, 10_000).isValidSync(text)) throw new InvalidArgumentError('Give 1 to 10000.');
  return Number(text);
}

function readFee(text) {
  const fee = { platformFeePct: text.replace(/%$/, '') };
  if (!feeSchema.isValidSync(fee)) throw new InvalidArgumentError(`Give ${FEES}.`);
  return fee;
}

// JSON escapes most control characters. These too could steer a terminal or reorder its text.
const STEERING = /[\u007f-\u009f\p{Bidi_Control}]/gu;
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
const asJson = (value) => JSON.stringify(value, null, 2).replace(STEERING, escaped);

const moderate = (command, work) =>
  operate(command, ({ reports }, ...args) => work(reports.operator, ...args));

const listCommand = (parent, description) =>
  parent
    .command('list')
    .description(description)
    .option('--limit <count>', 'show at most this many', readLimit, 100);

const queueCommand = (parent, what) =>
  listCommand(parent, `print the open ${what} that no admin can handle, oldest first`).option(
    '--all',
    'include those that an admin can handle',
    false,
  );

function registerReports(program) {
  const reports = program.command('reports').description("list and resolve users' reports");
  moderate(queueCommand(reports, 'reports'), async (operator, options) =>
    asJson(await operator.listReports(options)),
  );
  const resolve = reports
    .command('resolve')
    .description('close a report')
    .argument('<report>', 'its id', readId)
    .option('--remove-listing', 'also remove the space that was reported');
  moderate(resolve, async (operator, id, options) => {
    await operator.resolveReport(id, options);
    return options.removeListing ? 'Resolved, and the listing is removed.' : 'Resolved.';
  });
}

function registerClaims(program) {
  const claims = program.command('claims').description('list and decide "I could not park"');
  moderate(queueCommand(claims, 'claims'), async (operator, options) =>
    asJson(await operator.listClaims(options)),
  );
  const decide = claims
    .command('decide')
    .description('refund the driver, or pay the owner')
    .argument('<booking>', 'its id', readId)
    .addArgument(new Argument('<decision>').choices(['refund', 'pay_owner']));
  moderate(decide, async (operator, bookingId, decision) => {
    await operator.decideClaim(bookingId, { decision });
    return 'Decided. The server moves the money when it is due.';
  });
}

function registerUsers(program) {
  const users = program.command('users').description('suspend, restore and delete users');
  const userCommand = (name, description) =>
    users.command(name).description(description).argument('<user>', 'an id or e-mail address');
  moderate(
    userCommand('suspend', 'sign a user out, keep them out and hide their spaces'),
    async (operator, who) => `Suspended ${await operator.setSuspended(who, true)}.`,
  );
  moderate(
    userCommand('restore', 'lift a suspension'),
    async (operator, who) => `Restored ${await operator.setSuspended(who, false)}.`,
  );
  const erase = userCommand('delete', 'erase an account, as its user can in the app');
  operate(
    erase.requiredOption('--for-good', 'say that you know it cannot be undone'),
    async ({ privacy }, who) => `Deleted ${await privacy.deleteUser(who)}.`,
  );
}

function registerMarketplaces(program) {
  const marketplaces = program.command('marketplaces').description('list them and set their fees');
  moderate(
    listCommand(marketplaces, 'print marketplaces with their ids and fees').argument(
      '[name]',
      'part of a name',
      '',
    ),
    async (operator, name, options) => asJson(await operator.findMarketplaces(name, options)),
  );
  const setFee = marketplaces
    .command('set-fee')
    .description('set the platform fee of new bookings')
    .argument('<marketplace>', 'its id', readId)
    .argument('<percent>', FEES, readFee);
  moderate(setFee, async (operator, id, fee) => {
    const saved = await operator.setFee(id, fee);
    return `The fee is now ${saved.platformFeePct}%.`;
  });
}

export function register(program) {
  registerReports(program);
  registerClaims(program);
  registerUsers(program);
  registerMarketplaces(program);
}
