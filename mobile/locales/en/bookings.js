export default {
  bookings: {
    period: 'Period',
    periods: {
      upcoming: 'Upcoming',
      active: 'Active',
      past: 'Past',
    },
    role: 'Role',
    roles: {
      all: 'All',
      driver: 'As driver',
      owner: 'As owner',
    },
    empty: {
      upcoming: 'No upcoming bookings',
      active: 'No active bookings',
      past: 'No past bookings',
      messageExplore: 'Find an available space nearby, and the booking shows up here.',
      messageMySpaces: 'When someone books your space, you see it here.',
      goToExplore: 'Find a space',
      goToMySpaces: 'Go to my spaces',
    },
    status: {
      pending: 'Awaiting answer',
      confirmed: 'Confirmed',
      active: 'Active',
      completed: 'Completed',
      cancelled: 'Cancelled',
      rejected: 'Rejected',
    },
    with: {
      driver: 'You rent from {{name}}',
      owner: '{{name}} rents from you',
    },
    addressErased: 'address erased with the owner’s account',
    refunded: '{{amount}} refunded',
    summaryTitle: 'Review and confirm',
    stayLonger: 'Stay longer',
    confirm: 'Confirm',
    confirmAndPay: 'Confirm and pay {{amount}}',
    needsVehicle: 'Add your vehicle, and you can book.',
    needsNotice:
      'The owner must approve the booking, so it has to start at least 30 minutes from now.',
    changeTimes: 'Change the times',
    terms: {
      title: 'Terms',
      rules: 'Rules of the space',
      cancellation: 'Cancellation',
      accept: 'I accept the terms, the rules and the cancellation deadline',
      agreement:
        'The agreement is between you and the owner. {{product}} arranges the booking and the payment, but does not own the space. You follow its rules and move your vehicle by the end time.',
      freeSpace: 'The space is free, and you can cancel until the start.',
      beforeDeadline: 'Cancel by {{deadline}} and you get everything back: {{total}}.',
      afterDeadline: 'After that you get only the fee back: {{fee}}.',
      deadlinePassed:
        'This close to the start, you get only the {{fee}} fee back if you cancel a confirmed booking. The deadline for a full refund was {{deadline}}.',
      ownerCancels: 'If the owner cancels, you always get everything back.',
      needsApproval:
        'The owner must approve the booking. You are charged at once, and get everything back if it is not approved or the owner cancels.',
    },
    checkout: {
      title: 'Payment',
      heldFor: 'Not paid · held for {{time}}',
      resume: 'Finish paying',
      timeLeft: 'time left',
      toPay: 'to pay',
      holding:
        'We are holding the space for you. The booking is made when the payment has gone through.',
      pay: 'Pay {{amount}}',
      otherCard: 'Try another card',
      submitted:
        'We are checking the payment. You can safely close the app; you will find it under Bookings.',
      declined: 'The card was declined, and nothing was charged. The space is still held.',
      timeout:
        'The payment got no answer, and we keep checking. You can try again; you are never charged twice.',
      unreachable: 'The payment service is not answering just now. We keep trying.',
      giveUp: 'Release the space',
      giveUpMessage: 'The space becomes available to others, and nothing is charged.',
      giveUpConfirm: 'Yes, release it',
      endedTitle: 'The space is no longer held',
      ended: 'Nothing was charged. If it is still available, you can book it again.',
      startAgain: 'Start again',
      offerEndedTitle: 'The offer no longer stands',
      offerEnded: 'It was withdrawn, or the request has closed. Your card was not charged.',
      toRequests: 'See your requests',
      refundedTitle: 'The space could not be booked',
      refunded:
        'It was no longer available when the payment arrived. You get everything back: {{amount}}.',
    },
    detailTitle: 'Booking',
    price: 'Price and payment',
    history: 'History',
    next: {
      pending: {
        driver:
          '{{name}} will answer by {{answerBy}}. Otherwise the booking is cancelled at no cost to you.',
        owner:
          '{{name}} wants to rent the space. Answer by {{answerBy}}, or the booking is cancelled.',
      },
      confirmed: {
        driver: 'The space is yours from {{start}}.',
        owner: '{{name}} arrives on {{start}}. Make sure that the space is clear by then.',
      },
      active: {
        driver: 'The space is yours until {{end}}.',
        owner: '{{name}} has the space until {{end}}.',
      },
      completed: {
        driver: 'The stay is over. Thank you for parking with a neighbour.',
        owner: 'The stay is over. Thank you for sharing your space.',
      },
      rejected: {
        driver: '{{name}} said no. It costs you nothing.',
        owner: 'You rejected the booking.',
      },
      cancelled: {
        unanswered: 'The booking was cancelled because the owner did not answer in time.',
        byYou: 'You cancelled the booking.',
        byOther: '{{name}} cancelled the booking.',
      },
    },
    accessNote: 'How to get in',
    accessNoteFrom: 'From {{time}} you will see here how to get in.',
    call: 'Call',
    message: 'Send a message',
    earlierStay: 'The stay before this',
    laterStay: 'The longer stay',
    actors: {
      driver: 'Driver',
      owner: 'Owner',
      system: 'Automatic',
      admin: 'Admin',
      operator: '{{product}}',
    },
    events: {
      book: 'Booked',
      accept: 'Accepted',
      reject: 'Rejected',
      cancel: 'Cancelled',
      lapse: 'Cancelled without an answer',
      start: 'Started',
      end: 'Ended',
      refund: 'Refunded by the owner',
      claim: 'Reported as unable to park',
      object: 'Objection from the owner',
      claim_refunded: 'Decided: the driver is refunded',
      claim_paid: 'Decided: the owner gets the rent',
    },
    actions: {
      extend: 'Stay longer',
      again: 'Book again',
      receipt: 'Receipt',
      claim: 'I could not park',
      object: 'Object to the claim',
      refund: 'Refund the driver',
      report: 'Report',
      cancel: 'Cancel booking',
    },
    accept: 'Accept',
    accepted: 'The booking is confirmed',
    reject: 'Reject',
    rejectTitle: 'Reject the booking?',
    rejectConfirm: 'Yes, reject it',
    cancel: {
      title: 'Cancel the booking?',
      confirm: 'Yes, cancel it',
      keep: 'Keep the booking',
      done: 'The booking is cancelled',
      paid: 'Paid',
      refund: 'Refund',
      inFull: 'You get everything back, {{amount}}, to the card that you paid with.',
      feeOnly:
        'The deadline passed on {{deadline}}. You get the fee back, {{amount}}, and the owner keeps the rent.',
      remainder: 'Money from this payment has already gone back, so the refund now is {{amount}}.',
      ownerTold: 'The owner is told, and the space becomes available to others.',
      driverGets: 'The driver is told, and gets everything back: {{amount}}.',
      driverTold: 'The driver is told.',
    },
    refundMessage:
      'The driver gets {{total}} back, and you do not get the rent of {{rent}}. This cannot be undone.',
    refundConfirm: 'Refund {{total}}',
    claim: {
      intro: {
        claim:
          'We hold the rent until the owner or an admin has looked into it. If nothing happens in five days you are refunded, unless the owner has objected.',
        object:
          'An admin can decide the matter. If it is not decided by the deadline, you get the rent.',
      },
      whatHappened: 'What happened?',
      send: 'Send',
      driverSays: 'The driver could not park',
      ownerSays: 'The owner’s objection',
      states: {
        open: 'The rent is on hold. With no decision or objection by {{time}}, the driver is refunded.',
        objected: 'The rent is on hold. With no decision by {{time}}, it goes to the owner.',
        refunded: 'Decided: the driver gets the money back.',
        paid: 'Decided: the rent goes to the owner.',
      },
    },
    receipt: {
      title: 'Receipt no. {{number}}',
      share: 'Share the receipt',
      paidAt: 'Paid',
      arrangedBy: 'Arranged by',
      space: 'Space',
      refunded: 'Refunded',
      net: 'After the refund',
    },
  },
  errors: {
    over_limit_total: 'A stay can cost at most 20,000 kr. Choose a shorter one.',
    over_limit_holds:
      'You have three unpaid checkouts. Pay for or release one of them under Bookings.',
    over_limit_upcoming: 'You can have at most 30 upcoming bookings.',
    over_limit_lapsed_holds:
      'You have let five checkouts run out in the last day. Try again later.',
    over_limit_cancellations:
      'You have cancelled five paid bookings in the last day. Try again later.',
  },
  reasons: {
    not_following: 'The longer stay must start when the first one ends',
  },
};
