export default {
  community: {
    saved: 'Saved',
    list: {
      title: 'Marketplaces',
      search: 'Search by name',
      example: 'A housing company, building or street',
      emptyTitle: 'No marketplaces found',
      emptyMessage: 'Try another name, or start one for your building or street.',
    },
    marketplace: {
      title: 'Marketplace',
      visibility: {
        open: 'Open',
        private: 'Private',
      },
      away: '{{distance}} away',
      radius: '{{distance}} radius',
      members_one: '{{count}} member',
      members_other: '{{count}} members',
      invite: 'Share invite link',
      invitation: 'Join {{name}} on {{product}}: {{link}}',
      spaces: 'Spaces',
      noSpacesTitle: 'No spaces yet',
      noSpacesMessage: 'The spaces that members list show here.',
    },
    membership: {
      status: {
        admin: 'Admin',
        approved: 'Member',
        pending: 'Awaiting approval',
        rejected: 'Rejected',
        removed: 'Removed',
      },
      outside: {
        open: 'Anyone can book here. Join to share a space of your own.',
        private: 'Only members can see and book the spaces here.',
      },
      join: 'Join',
      request: 'Request to join',
      note: 'Note to the admins (optional)',
      noteHint: 'Your flat number, for example, so they know who you are.',
      send: 'Send request',
      waiting: 'Your request has been sent. An admin will answer it.',
      withdraw: 'Withdraw request',
      turnedAway: {
        rejected: 'Your request was rejected. You can ask again from {{time}}.',
        removed: 'An admin has removed you. You can ask to join again from {{time}}.',
      },
      leave: 'Leave marketplace',
      leaveTitle: 'Leave {{name}}?',
      leaveConfirm: 'Leave',
      leaveMessage: 'Your spaces here will be hidden. Existing bookings stand.',
      leaveAlone:
        'You are the only member, so the marketplace will close for good. Existing bookings stand.',
    },
    form: {
      start: 'Start a marketplace',
      title: 'New marketplace',
      create: 'Create marketplace',
      name: 'Name',
      nameHint: 'What your neighbours will search for. Everyone can see it.',
      centre: 'Centre of the area',
      radius: 'Radius (km)',
      radiusHint: '0.05 to 50. Spaces must lie inside it.',
      visibility: 'Who can see the spaces?',
      visibilityHint: {
        private: 'Only members can see and book them.',
        open: 'Everyone can see and book them.',
      },
      opening: 'Opening it pauses every space until its owner chooses to share it with everyone.',
      approval: 'Approve new members',
      approvalOn: 'An admin answers each request.',
      approvalOff: 'Anyone can join at once.',
      fee: 'The platform fee is {{percent}}%. The operator sets it.',
    },
    profile: {
      edit: 'Edit profile',
      phone: 'Phone',
      sections: {
        parking: 'Parking and money',
        neighbourhood: 'Neighbourhood',
        account: 'Account',
      },
    },
    blocked: {
      title: 'Blocked users',
      unblock: 'Unblock',
      unblockNamed: 'Unblock {{name}}',
      emptyTitle: 'You have not blocked anyone',
      emptyMessage: 'You can block someone from the menu in a conversation.',
    },
    account: {
      export: 'Export my data',
      exportFile: '{{product}}-my-data-{{date}}.json',
      signOutTitle: 'Sign out?',
      signOutMessage:
        'Bookings and messages saved on this device are removed until you sign in again.',
      delete: 'Delete account',
      deleteTitle: 'Delete your account?',
      deleteMessage:
        'Your details, vehicles, spaces, photos and messages are deleted. Payment records are kept for the accounts, and money that you are owed is still paid.',
      sure: 'I understand that this cannot be undone',
      deleted: 'Your account has been deleted',
    },
    admin: {
      title: 'My marketplaces',
      entry: 'Marketplace administration',
      settings: 'Settings',
      find: 'Find marketplaces',
      emptyTitle: 'You have not joined any yet',
      emptyMessage:
        'Find the one for your building or street, or start it and let your neighbours in.',
      nothingHere: 'Nothing here now',
      sections: {
        pending: {
          title: 'Waiting to join',
          empty: 'Share the invite link, and requests will show here.',
        },
        reports: {
          title: 'Open reports',
          empty: 'Reports about users, spaces and messages show here.',
        },
        claims: {
          title: 'Could not park',
          empty: 'When a driver could not park, you decide here who gets the money.',
        },
        members: {
          title: 'Members',
          empty: 'Those who have been approved show here.',
        },
        listings: {
          title: 'Listings',
          empty: 'The spaces that members add show here.',
        },
      },
    },
    members: {
      asked: 'Asked {{date}}',
      approve: 'Approve',
      approved: '{{name}} is now a member',
      reject: 'Reject',
      rejectQuestion: 'Reject {{name}}?',
      rejectMessage: 'They can ask again in 7 days.',
      removeQuestion: 'Remove {{name}}?',
      removeMessage:
        'Their spaces here will be hidden, and existing bookings stand. They can ask to join again in 7 days.',
      make: {
        admin: {
          title: 'Make admin',
          question: 'Make {{name}} an admin?',
        },
        member: {
          title: 'End admin role',
          question: 'Make {{name}} an ordinary member?',
        },
      },
      adminPowers:
        'An admin approves and removes members, other admins included, handles reports and changes the settings.',
    },
    listings: {
      hidden: 'Not shown in search',
      remove: 'Remove listing',
      removeQuestion: 'Remove “{{title}}”?',
      removeMessage: 'This cannot be undone. Existing bookings stand.',
    },
    reports: {
      reported: 'Was reported on {{date}}',
      space: 'Their listing',
      removedSpace: 'Their listing, now removed',
      message: 'Their message',
      text: 'The report says',
      resolve: 'Resolve',
      resolveQuestion: 'Resolve this report?',
      resolveMessage: 'It leaves the list for all admins.',
    },
    claims: {
      driver: '{{name}}, driver',
      owner: '{{name}}, owner',
      paid: 'The driver paid {{amount}}.',
      noAnswer: 'Has not answered.',
      final: 'The decision is final.',
      refund: {
        title: 'Refund driver',
        question: 'Refund {{amount}} to {{name}}?',
        fallback: 'With no decision by {{time}}, the driver is refunded.',
      },
      pay_owner: {
        title: 'Pay owner',
        question: 'Pay {{amount}} to {{name}}?',
        fallback: 'With no decision by {{time}}, the owner is paid.',
      },
    },
    about: {
      title: 'About {{product}}',
      operator: 'Contact the operator',
      build: 'Version {{version}} ({{commit}}), built {{time}}',
      terms: {
        title: 'Terms',
        role: '{{product}} arranges booking and payment between private people, and owns no spaces. Your agreement is with the other party. An owner must have the right to let the space, and a driver must follow its rules.',
        payment:
          'You pay the rent for each hour begun, plus a platform fee, when you book. The owner gets the rent 24 hours after the stay ends.',
        cancellation:
          'Cancel by the space’s deadline and you get everything back; later, only the fee. If the owner cancels, rejects or never answers, you get everything back.',
        claims:
          'If you could not park, say so in the booking within 24 hours of its end. The owner can refund you; otherwise an admin or the operator decides.',
        conduct:
          'Admins can remove listings and members, and the operator can suspend an account that is misused.',
      },
      privacy: {
        title: 'Privacy',
        stored:
          'We store your name, e-mail, phone number and vehicles, and the spaces, requests, bookings and messages that you make. Your position is used to search, and is stored only as the area of a request or listing.',
        shared:
          'Others see your name. Only the other party to a confirmed booking sees your phone number and plate, until a day after it ends. An admin sees a message only if it is reported.',
        services:
          'Stripe handles cards and payouts; we never see your card number. The phone app can load maps from Google and send crash reports to Firebase.',
        rights:
          'In Profile you can export your data and delete your account. Payment records are kept for the accounts.',
      },
      credits: {
        title: 'Credits',
        addresses: 'Addresses: © Kartverket, CC BY 4.0. Towns: © GeoNames, CC BY 4.0.',
        fonts:
          'Typefaces: Inter and Advent Pro, SIL Open Font License. Icons: Material Design Icons, Apache 2.0.',
      },
    },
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
  reasons: {
    choose_centre: 'Search for an address or place, and choose it from the list',
    choose_reason: 'Choose a reason',
    yourself: 'You cannot do this to yourself',
  },
};
