export default {
  community: {
    report: {
      title: 'Report',
      about: 'What is it about?',
      reason: 'Reason',
      reasons: {
        spam: 'Spam',
        offensive: 'Offensive',
        fraud: 'Fraud',
        wrong_info: 'Wrong info',
        other: 'Other',
      },
      text: 'What happened? (optional)',
      privacy:
        'Goes to the marketplace’s admins, or to the operator. The person you report is not told who you are.',
      send: 'Send report',
      sent: 'Thank you. The report has been sent.',
    },
    block: {
      title: 'Block {{name}}?',
      message:
        'You will not see each other’s spaces, requests or messages, and cannot make new bookings with each other. Existing bookings stand. You can undo this in Profile.',
      confirm: 'Block',
      done: '{{name}} is blocked',
    },
  },
  reasons: { choose_reason: 'Choose a reason', yourself: 'You cannot do this to yourself' },
};
