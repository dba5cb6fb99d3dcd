import type { notifications as english } from '../en/notifications'

export const notifications: typeof english = {
  title: 'Thông báo',
  categories: {
    all: 'Tất cả',
    wallet: 'Ví',
    card: 'Thẻ y tế',
    bankCard: 'Thẻ ngân hàng',
    system: 'Hệ thống',
  },
  unread: 'Chưa đọc',
  markAllRead: 'Đánh dấu tất cả đã đọc',
  empty: 'Chưa có thông báo',
  emptyHints: {
    all: 'Thông báo về thanh toán, chuyển tiền và tài khoản sẽ hiện ở đây.',
    wallet: 'Các lần thanh toán, chuyển tiền và nạp tiền của ví sẽ hiện ở đây.',
    card: 'Các lần thanh toán và nạp tiền của thẻ y tế sẽ hiện ở đây.',
    bankCard: 'Các lần thanh toán bằng thẻ ngân hàng sẽ hiện ở đây.',
    system: 'Thông báo về bảo mật và tài khoản sẽ hiện ở đây.',
  },
}
