/** Gives a command `--demo`, runs `work(features, ...arguments, options)` and prints its text. */
export function operate(command, work) {
  command.option('--demo', 'use the database of `npm start`').action(async (...args) => {
    const { withProduct } = await import('./context.js');
    console.log(await withProduct(command.opts(), ({ features }) => work(features, ...args)));
  });
}
