import { operate } from '../operate.js';

export function register(program) {
  const command = program
    .command('reset-link')
    .description('print a link, good for a day, with which a user chooses a new password')
    .argument('<user>', 'an e-mail address or id');
  operate(command, ({ accounts }, who) => accounts.resetLinkFor(who));
}
