export const notifications = {
  title: 'Notifications',
  categories: {
    all: 'All',
    wallet: 'Wallet',
    card: 'Health card',
    bankCard: 'Bank card',
    system: 'System',
  },
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  empty: 'No notifications yet',
  emptyHints: {
    all: 'Payments, transfers and account updates appear here.',
    wallet: 'Wallet payments, transfers and top-ups appear here.',
    card: 'Health card payments and loads appear here.',
    bankCard: 'Payments made with a bank card appear here.',
    system: 'Security and account updates appear here.',
  },
}
