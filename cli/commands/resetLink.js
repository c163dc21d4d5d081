import { parse } from '../../domain/schemas/fields.js';
import { emailSchema } from '../../domain/schemas/signIn.js';
import { withProduct } from '../context.js';

export function register(program) {
  program
    .command('reset-link')
    .description('print a link, good for a day, with which a user chooses a new password')
    .argument('<email>')
    .option('--demo', 'use the database of the demo')
    .action(async (typedEmail, options) => {
      const { email } = parse(emailSchema, { email: typedEmail });
      console.log(
        await withProduct(options, ({ features }) => features.accounts.resetLinkFor(email)),
      );
    });
}
