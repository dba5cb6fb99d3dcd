export const bankCard = {
  book: {
    title: 'Card book',
    emptyTitle: 'No saved cards',
    emptyHint:
      'Pay or top up with a bank card once, and it is saved here for next time.',
    topUp: 'Top up by bank card',
    savedOn: 'Saved {{date}}',
    cardLabel: '{{bankName}} card ending in {{lastDigits}}',
    swipeHint: 'Swipe a card to the left to delete it.',
    privacy:
      'Medivi never stores your full card number. Your bank confirms every payment.',
    delete: 'Delete',
    deleteLabel: 'Delete {{card}}',
    deleteTitle: 'Delete this card?',
    deleteMessage:
      'To pay with {{card}} again, you will need to enter its details.',
    deleteConfirm: 'Delete card',
    deleted: 'Card deleted',
  },
  source: {
    newCard: 'New bank card',
    newCardHint: 'Domestic ATM card',
    savedCardHint: 'Saved bank card',
  },
  topUp: {
    title: 'Top up by bank card',
    wallet: 'Your Medivi wallet',
    balance: 'Balance {{amount}}',
    submit: 'Top up {{amount}}',
    summary: '{{amount}} to your wallet',
  },
  checkout: {
    processing: "Your bank has not answered yet. Please don't pay again.",
    open: 'Open payment page',
    openFailed: "The payment page couldn't be opened. Try again.",
    cancel: 'Cancel payment',
    cancelTitle: 'Cancel this payment?',
    cancelMessage: 'We first check that your card was not charged.',
    keep: 'Keep waiting',
  },
}
