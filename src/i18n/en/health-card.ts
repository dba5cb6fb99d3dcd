export const healthCard = {
  title: 'Health card',
  name: 'Health card {{number}}',
  balance: 'Card balance',
  faceLabel:
    'Health card of {{name}}, ending in {{lastDigits}}. Balance {{balance}}',
  status: { linked: 'Linked', notLinked: 'Not linked', locked: 'Locked' },
  actions: {
    read: 'Tap card',
    link: 'Link card',
    load: 'Load',
    withdraw: 'Withdraw',
    toWallet: 'To wallet',
    financialHistory: 'Financial history',
    nonFinancialHistory: 'Non-financial history',
    limits: 'Limits',
    limitsValue: '{{amount}} a day',
    changePassword: 'Change password',
    unlink: 'Unlink card',
  },
  unlinked: {
    title: 'Link your health card',
    pay: 'Pay for medicine with one tap',
    move: 'Move money between card and wallet',
    history: 'See every card transaction',
    noCard: 'No card yet? Contact us',
  },
  notice: {
    lockedTitle: 'This card is locked',
    locked: 'Your money is safe. Contact Medivi to unlock the card.',
    contact: 'Contact us',
    nfcOffTitle: 'NFC is off',
    nfcOff: 'Turn on NFC in Settings to tap your card.',
    noNfcTitle: 'This phone has no NFC',
    noNfc:
      'It cannot read the card. You can still transfer money to the card number.',
    transfer: 'Transfer',
    notUpdatedTitle: 'The card updates at its next tap',
    notUpdated:
      'The tap ended early, so the card may still store its old balance. The result above still stands.',
  },
  tap: {
    prompt: 'Hold your health card to the phone',
    retry: 'Try again',
    waiting: {
      title: 'Tap your card',
      message: 'Hold it flat against the back of the phone, near the top.',
    },
    reading: {
      title: 'Reading the card',
      message: 'Keep it still for a moment.',
    },
    done: { title: 'Done', message: 'You can take the card away.' },
    removed: {
      title: 'Card removed too early',
      message: 'Nothing was changed. Hold the card still until you see Done.',
    },
    wrongCard: {
      title: 'This is a different card',
      message:
        'Nothing was changed. Check that you are holding the right Medivi health card.',
    },
    notVerified: {
      title: 'Card could not be verified',
      message:
        'Nothing was changed. Try again, and contact Medivi if it keeps happening.',
    },
    timeout: {
      title: 'That took too long',
      message: 'Nothing was changed. Have the card ready and try again.',
    },
    unreachable: {
      title: 'No connection',
      message:
        'Nothing was changed. Check your Wi-Fi or mobile data, then try again.',
    },
    disabled: {
      title: 'NFC is off',
      message: 'Turn on NFC in Settings, then try again.',
    },
    unsupported: {
      title: 'This phone has no NFC',
      message: 'Use a phone that can read cards.',
    },
  },
  details: {
    title: 'Card details',
    holder: 'Holder',
    cardNo: 'Card number',
    link: 'Wallet',
    linkState: {
      own: 'Linked to your wallet',
      other: 'Linked to another wallet',
      none: 'Not linked',
    },
    records: 'Recent records on the card',
    noRecords: 'No records yet',
    noRecordsHint: 'Load money onto the card to start using it.',
  },
  password: {
    title: 'Enter the card password',
    hint: 'The first password was sent by SMS',
  },
  link: {
    title: 'Link card',
    summary: 'Link a health card to your wallet',
    doneTitle: 'Card linked',
    done: 'You can now pay pharmacies with this card.',
  },
  unlink: {
    title: 'Unlink this card?',
    message:
      'Its balance of {{balance}} stays on the card. To link it again you need the card and its password.',
    confirm: 'Unlink',
    cancel: 'Keep linked',
    summary: 'Unlink health card {{number}}',
  },
  changePassword: {
    title: 'Change password',
    current: 'Enter the current card password',
    new: 'Choose a new password',
    currentHint: 'Have your health card ready',
    newHint: '6 digits that others cannot guess',
    repeat: 'Enter the new password again',
    repeatHint: 'Then tap your card to save it',
    unchanged: 'It must differ from the current password.',
    unknownOutcome:
      "We couldn't tell if the password changed. Try again, and if the old one is refused, use the new one.",
    mismatch: "The passwords don't match. Choose the new password again.",
    doneTitle: 'Password changed',
    done: 'Use the new password from now on.',
  },
  movement: {
    load: { title: 'Load card', submit: 'Load {{amount}}' },
    withdraw: { title: 'Withdraw to bank', submit: 'Withdraw {{amount}}' },
    toWallet: { title: 'Card to wallet', submit: 'Move {{amount}}' },
    cardReady: 'You will confirm by tapping your card',
    withdrawalHelp:
      'The money goes from your health card to this account, free of charge. Check the name that appears before you continue.',
    updatedBalance: 'The card now holds {{amount}}.',
    ownWallet: 'Your wallet',
  },
  event: {
    load: 'Card load',
    withdraw: 'Withdrawal',
    pay: 'Payment',
    toWallet: 'Moved to wallet',
    transferIn: 'Transfer received',
    reversal: 'Refund or reversal',
    read: 'Card read',
    link: 'Linked to a wallet',
    unlink: 'Unlinked from a wallet',
    pwdChange: 'Password changed',
    limitChange: 'Limits changed',
    lock: 'Card locked',
    unlock: 'Card unlocked',
    pwdReset: 'Password reset by Medivi',
    replace: 'Card replaced',
  },
  history: {
    financial: {
      emptyTitle: 'No card transactions yet',
      emptyHint: 'Loads and payments will appear here.',
    },
    nonFinancial: {
      emptyTitle: 'No card activity yet',
      emptyHint: 'Card reads and password changes will appear here.',
    },
  },
  limits: {
    title: 'Card limits',
    perTxLimit: 'Per transaction',
    dailyLimit: 'Per day',
    usedToday: 'Used today',
    hint: 'Lower limits protect your money if the card is lost. Daily limits reset at 00:00 Vietnam time.',
    summary: '{{name}}: {{amount}}',
    saved: 'Limit changed',
  },
}
