const describe = ({ passed, failed, skipped }) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;

/** The closing lines of a test run. Under CI, whatever was skipped counts as failed. */
export function summarise(results, isCi) {
  const lines = results.map(({ name, seconds, lacks, ...counts }) => {
    const outcome = lacks ? `skipped: ${lacks}` : `${describe(counts)} in ${seconds} s`;
    return `  ${name.padEnd(9)} ${outcome}`;
  });
  const [passed, failed, skipped] = ['passed', 'failed', 'skipped'].map((kind) =>
    results.reduce((sum, result) => sum + result[kind], 0),
  );
  const total = isCi ? { passed, failed: failed + skipped } : { passed, failed, skipped };
  if (isCi && skipped) lines.push('  Under CI, a skipped suite or test is a failure.');
  return { text: ['Summary', ...lines, '', describe(total)].join('\n'), ok: total.failed === 0 };
}
